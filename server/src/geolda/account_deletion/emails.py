from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.link_tokens import create_link_token
from geolda.emails.service import queue_email
from geolda.models.user import Language, User
from geolda.settings import Settings

LINK_TOKEN_AUDIENCE = "accountDeletion"
LINK_TOKEN_LIFETIME = timedelta(hours=1)

LINK_SUBJECT_BY_LANGUAGE = {
    Language.ENGLISH: "Confirm that you want to delete your Geolda account",
    Language.KOREAN: "걸다 계정 삭제를 확인해 주세요",
}
LINK_BODY_BY_LANGUAGE = {
    Language.ENGLISH: """\
We received a request to delete the Geolda account with this email address.

To go on, open this link within an hour and confirm on the page:
{url}

If you did not ask for this, ignore this email. Your account stays as it is.
Questions: {contact_email}
""",
    Language.KOREAN: """\
이 이메일 주소로 가입한 걸다 계정을 삭제해 달라는 요청을 받았습니다.

계속하려면 1시간 안에 아래 주소를 열어 삭제를 확인해 주세요.
{url}

요청하신 적이 없다면 이 메일을 무시해 주세요. 계정은 그대로 유지됩니다.
문의: {contact_email}
""",
}

PURGE_SUBJECT_BY_LANGUAGE = {
    Language.ENGLISH: "Your Geolda data has been deleted",
    Language.KOREAN: "걸다 계정의 데이터가 삭제되었습니다",
}
PURGE_BODY_BY_LANGUAGE = {
    Language.ENGLISH: """\
As you asked, we have deleted your Geolda account, with its profile, works, photos, messages, \
commissions and review comments.

Your trades keep only their amount, dates and stars, and show you as “Deleted member”. Your email \
address is erased once this email is sent.

Thank you for using Geolda.
Questions: {contact_email}
""",
    Language.KOREAN: """\
요청하신 대로 걸다 계정과 프로필, 작품, 사진, 메시지, 의뢰, 후기 글을 삭제했습니다.

거래 기록에는 금액, 날짜, 별점만 남고 회원님은 “탈퇴한 회원”으로 표시됩니다. 이메일 주소는 이 \
메일을 보낸 뒤 바로 지워집니다.

걸다를 이용해 주셔서 고맙습니다.
문의: {contact_email}
""",
}


def queue_link_email(session: AsyncSession, settings: Settings, user: User, email: str) -> None:
    token = create_link_token(settings, LINK_TOKEN_AUDIENCE, user.id, LINK_TOKEN_LIFETIME)
    body = LINK_BODY_BY_LANGUAGE[user.language].format(
        url=f"{settings.public_url}/account-deletion/confirm?token={token}",
        contact_email=settings.contact_email,
    )
    queue_email(session, email, LINK_SUBJECT_BY_LANGUAGE[user.language], body)


def queue_purge_email(
    session: AsyncSession, settings: Settings, email: str, language: Language
) -> None:
    body = PURGE_BODY_BY_LANGUAGE[language].format(contact_email=settings.contact_email)
    queue_email(session, email, PURGE_SUBJECT_BY_LANGUAGE[language], body)
