from fastapi import APIRouter

from geolda.dependencies import AppDatabase, AppSettings, RequestSession
from geolda.guardian_consent import pages, service
from geolda.guardian_consent.schemas import GuardianConsentRequest, GuardianContact
from geolda.rate_limits import CONSENT_BY_USER, EMAIL_BY_RECIPIENT, enforce_rate_limit
from geolda.users.authentication import SignedInViewer
from geolda.users.schemas import CurrentUser

router = APIRouter(tags=["guardianConsent"])
router.include_router(pages.router)


@router.get("/me/guardian-consent")
async def get_guardian_contact(session: RequestSession, viewer: SignedInViewer) -> GuardianContact:
    return await service.get_guardian_contact(session, viewer.id)


@router.put("/me/guardian-consent")
async def add_guardian_consent(
    session: RequestSession,
    database: AppDatabase,
    settings: AppSettings,
    viewer: SignedInViewer,
    body: GuardianConsentRequest,
) -> CurrentUser:
    await enforce_rate_limit(database, CONSENT_BY_USER, viewer.id)
    await enforce_rate_limit(database, EMAIL_BY_RECIPIENT, body.guardian_email)
    return await service.add_consent(session, settings, viewer.id, body.guardian_email)
