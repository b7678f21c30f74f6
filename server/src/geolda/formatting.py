from geolda.models.user import Language


def format_price(amount: int, language: Language) -> str:
    return f"{amount:,}원" if language is Language.KOREAN else f"₩{amount:,}"
