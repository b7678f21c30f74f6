from sqlalchemy.ext.asyncio import AsyncSession

from geolda.emails.service import queue_email
from geolda.guardian_consent.links import build_guardian_url
from geolda.models.user import Language, User
from geolda.settings import Settings

SUBJECT_BY_LANGUAGE = {
    Language.ENGLISH: "Your consent for “{name}” on Geolda",
    Language.KOREAN: "걸다 보호자 동의 안내: “{name}”",
}
BODY_BY_LANGUAGE = {
    Language.ENGLISH: """\
A child who uses the name “{name}” on Geolda told us that you are their guardian and that you \
agree to their using it.

Geolda is a marketplace for artworks. With your consent, the child can sell and buy works, bid in \
auctions and exchange messages with other members, including adults. Members arrange payment and \
delivery themselves, so please take part in every trade. Other members never see the child's \
email address or age.

If you did not agree, or if you change your mind later, withdraw your consent here:
{url}

Keep this email and do not forward it: anyone with the link can change your answer.
Questions: {contact_email}
""",
    Language.KOREAN: """\
걸다에서 “{name}” 이름을 쓰는 어린이가 보호자님의 동의를 받았다고 알려 왔습니다.

걸다는 미술 작품을 사고파는 장터입니다. 보호자님이 동의하시면 어린이는 작품을 사고팔고, 경매에 \
참여하고, 성인을 포함한 다른 회원과 메시지를 주고받을 수 있습니다. 결제와 배송은 회원끼리 직접 \
정하므로 거래할 때마다 함께해 주세요. 어린이의 이메일 주소와 나이는 다른 회원에게 보이지 않습니다.

동의하신 적이 없거나 나중에 생각이 바뀌면 아래 주소에서 동의를 철회하실 수 있습니다.
{url}

이 주소를 아는 사람은 누구나 동의 여부를 바꿀 수 있으니 메일을 전달하지 말고 보관해 주세요.
문의: {contact_email}
""",
}


def queue_consent_email(
    session: AsyncSession, settings: Settings, user: User, guardian_email: str
) -> None:
    subject = SUBJECT_BY_LANGUAGE[user.language].format(name=user.display_name)
    body = BODY_BY_LANGUAGE[user.language].format(
        name=user.display_name,
        url=build_guardian_url(settings, user.id, guardian_email),
        contact_email=settings.contact_email,
    )
    queue_email(session, guardian_email, subject, body)
