from uuid import UUID

from fastapi import APIRouter, Request, Response, UploadFile

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep, SettingsDep
from yaylov.core.errors import NotFoundError
from yaylov.core.request_body import MAX_UPLOAD_BYTES
from yaylov.photos import service
from yaylov.photos.errors import PhotoTooLargeError
from yaylov.photos.models import PhotoSize
from yaylov.photos.schemas import PhotoResponse
from yaylov.photos.storage import read_photo_file

router = APIRouter(prefix="/photos", tags=["photos"])

# A photo's content never changes, but only the viewer's own cache may keep it.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


@router.put("/{id}")
async def upload_photo(
    id: UUID,
    file: UploadFile,
    profile: CurrentProfile,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> PhotoResponse:
    """Accepts up to 10 MB: JPEG of 50 megapixels, PNG or WebP of 12.5. Idempotent."""
    settings = context.settings
    context.rate_limiter.record_hit(settings.rate_limit_uploads, "upload", str(profile.id))
    await service.refuse_photo_past_quota(session, id, profile.id, settings.max_photos_per_account)
    content = await file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise PhotoTooLargeError
    photo = await service.store_photo(
        session,
        settings.photo_directory,
        photo_id=id,
        owner_id=profile.id,
        content=content,
        now=now,
    )
    return PhotoResponse.model_validate(photo)


@router.get(
    "/{id}",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def get_photo(
    id: UUID,
    request: Request,
    profile: CurrentProfile,
    session: SessionDep,
    settings: SettingsDep,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    rules = request.app.state.photo_access_rules
    photo = await service.get_visible_photo(session, id, profile, rules)
    try:
        content = await read_photo_file(settings.photo_directory, photo.id, size)
    except FileNotFoundError as error:
        raise NotFoundError from error
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
