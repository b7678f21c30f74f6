from typing import Annotated

from fastapi import APIRouter, Form, Query, Response, UploadFile

from geolda.dependencies import AppDatabase, AppSettings, RequestSession
from geolda.media.schemas import MediaFileName, MediaPath, StoredImage, UrlSignature
from geolda.media.service import store_upload
from geolda.media.serving import serve_media_file
from geolda.models.media import MediaPurpose
from geolda.users.authentication import ActiveViewer

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201)
async def upload_media(
    database: AppDatabase,
    settings: AppSettings,
    viewer: ActiveViewer,
    file: UploadFile,
    purpose: Annotated[MediaPurpose, Form()] = MediaPurpose.WORK,
) -> StoredImage:
    return await store_upload(database, settings, viewer.id, file, purpose)


@router.get(
    "/media/{path}/{file_name}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/webp": {}}}},
)
async def get_media_file(
    session: RequestSession,
    settings: AppSettings,
    path: MediaPath,
    file_name: MediaFileName,
    query: Annotated[UrlSignature, Query()],
) -> Response:
    return await serve_media_file(session, settings, path, file_name, query)
