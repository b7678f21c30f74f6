"""Production entry point."""

from fastapi import FastAPI

from geolda.app import create_app
from geolda.emails.sender import SmtpEmailSender
from geolda.push.sender import EXPO_PUSH_API_URL, ExpoPushSender
from geolda.settings import Settings, SmtpSettings


def create_production_app() -> FastAPI:
    return create_app(
        Settings(), ExpoPushSender(EXPO_PUSH_API_URL), SmtpEmailSender(SmtpSettings())
    )
