from sqlalchemy.ext.asyncio import AsyncSession

from geolda.emails.service import queue_email
from geolda.models.user import Language
from geolda.passwords.reset_codes import RESET_CODE_LIFETIME_MINUTES

SUBJECT_BY_LANGUAGE = {
    Language.ENGLISH: "Your Geolda password reset code",
    Language.KOREAN: "걸다 비밀번호 재설정 코드",
}
BODY_BY_LANGUAGE = {
    Language.ENGLISH: (
        "Enter this code in the Geolda app to choose a new password:\n\n"
        "{code}\n\n"
        "It works once, within {minutes} minutes. Don’t share it with anyone.\n"
        "If you didn’t ask for it, ignore this email. Your password stays the same."
    ),
    Language.KOREAN: (
        "걸다 앱에 아래 코드를 입력하고 새 비밀번호를 정해 주세요.\n\n"
        "{code}\n\n"
        "코드는 {minutes}분 안에 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요.\n"
        "요청한 적이 없다면 이 메일은 무시하셔도 돼요. 비밀번호는 바뀌지 않아요."
    ),
}


def queue_reset_email(session: AsyncSession, email: str, language: Language, code: str) -> None:
    body = BODY_BY_LANGUAGE[language].format(code=code, minutes=RESET_CODE_LIFETIME_MINUTES)
    queue_email(session, email, SUBJECT_BY_LANGUAGE[language], body)
