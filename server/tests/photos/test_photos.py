import errno
import io
import os
import shutil
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.factories import build_image, create_photo, put_photo
from yaylov.core.request_body import MAX_UPLOAD_BYTES
from yaylov.photos.service import copy_photo, delete_owner_photos

ROTATE_90_CLOCKWISE = 6


async def download_image(client, photo_id, size="full"):
    response = await client.get(f"/photos/{photo_id}", params={"size": size})
    return Image.open(io.BytesIO(response.raise_for_status().content))


def list_files(settings):
    return [path for path in settings.photo_directory.rglob("*") if path.is_file()]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_upload_is_served_as_jpeg(farmer, image_format):
    photo_id = await create_photo(farmer, build_image(image_format=image_format))

    image = await download_image(farmer, photo_id)

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 800)), ("thumbnail", (400, 200))])
async def test_large_image_is_scaled_down(farmer, size, expected):
    photo_id = await create_photo(farmer, build_image((3200, 1600)))

    assert (await download_image(farmer, photo_id, size)).size == expected


async def test_orientation_is_applied(farmer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    photo_id = await create_photo(farmer, build_image((64, 48), exif=exif))

    assert (await download_image(farmer, photo_id)).size == (48, 64)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_metadata_is_stripped(farmer, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (39.0, 39.0, 15.0)
    photo_id = await create_photo(farmer, build_image(exif=exif, comment="home", xmp=b"<home/>"))

    image = await download_image(farmer, photo_id, size)

    assert image.info.keys().isdisjoint({"exif", "comment", "xmp"})


async def test_transparency_becomes_white(farmer):
    content = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    image = await download_image(farmer, await create_photo(farmer, content))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image(image_format="GIF"), build_image((800, 800))[:2000]],
    ids=["empty", "text", "gif", "truncated"],
)
async def test_content_that_is_not_a_supported_image_is_refused(farmer, content):
    response = await put_photo(farmer, uuid4(), content)

    assert (response.status_code, response.json()["reason"]) == (422, "invalid_photo")


async def test_image_over_50_megapixels_is_refused(farmer):
    content = build_image((7100, 7100), "PNG", mode="1", color=0)

    response = await put_photo(farmer, uuid4(), content)

    assert (response.status_code, response.json()["reason"]) == (413, "photo_too_large")


async def test_png_has_a_lower_pixel_limit_than_jpeg(farmer):
    png, jpeg = (build_image((4000, 3500), name, mode="L", color=0) for name in ("PNG", "JPEG"))

    png_response = await put_photo(farmer, uuid4(), png)
    jpeg_response = await put_photo(farmer, uuid4(), jpeg)

    assert (png_response.status_code, jpeg_response.status_code) == (413, 200)


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_file_over_10_megabytes_is_refused(farmer, excess_bytes):
    response = await put_photo(farmer, uuid4(), bytes(MAX_UPLOAD_BYTES + excess_bytes))

    assert response.status_code == 413


async def test_repeated_upload_keeps_the_first_image(farmer):
    photo_id = await create_photo(farmer, build_image((64, 48)))

    response = await put_photo(farmer, photo_id, build_image((10, 10)))

    assert response.status_code == 200
    assert (await download_image(farmer, photo_id)).size == (64, 48)


async def test_repeated_upload_restores_missing_files(farmer, settings):
    photo_id = await create_photo(farmer)
    shutil.rmtree(settings.photo_directory)

    await put_photo(farmer, photo_id, build_image())

    assert (await farmer.get(f"/photos/{photo_id}")).status_code == 200


@pytest.mark.parametrize("settings_overrides", [{"max_photos_per_account": 1}])
class TestQuota:
    async def test_photo_past_the_quota_is_refused(self, farmer):
        await create_photo(farmer)

        response = await put_photo(farmer, uuid4(), build_image())

        assert (response.status_code, response.json()["reason"]) == (409, "photo_quota_exceeded")

    async def test_repeated_upload_at_the_quota_succeeds(self, farmer):
        photo_id = await create_photo(farmer)

        assert (await put_photo(farmer, photo_id, build_image())).status_code == 200

    async def test_photos_of_another_account_do_not_count(self, farmer, other_farmer):
        await create_photo(other_farmer)

        assert (await put_photo(farmer, uuid4(), build_image())).status_code == 200


async def test_another_account_cannot_read_a_photo(farmer, other_farmer):
    photo_id = await create_photo(farmer)

    assert (await other_farmer.get(f"/photos/{photo_id}")).status_code == 404


async def test_another_account_cannot_replace_a_photo(farmer, other_farmer):
    photo_id = await create_photo(farmer, build_image((64, 48)))

    response = await put_photo(other_farmer, photo_id, build_image((10, 10)))

    assert response.status_code == 404
    assert (await download_image(farmer, photo_id)).size == (64, 48)


async def test_access_rule_admits_a_viewer(app, farmer, other_farmer):
    async def is_other_farmer(_session, _photo, viewer):
        return viewer.id == other_farmer.profile_id

    app.state.photo_access_rules.append(is_other_farmer)
    photo_id = await create_photo(farmer)

    assert (await other_farmer.get(f"/photos/{photo_id}")).status_code == 200


async def test_full_disk_gives_storage_full_and_leaves_no_file(farmer, settings, monkeypatch):
    def fail_with_no_space(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_with_no_space)

    response = await put_photo(farmer, uuid4(), build_image())

    assert (response.status_code, response.json()["reason"]) == (507, "storage_full")
    assert list_files(settings) == []


async def test_copy_outlives_the_source_owners_photos(farmer, other_farmer, context, clock):
    directory, photo_id = context.settings.photo_directory, UUID(await create_photo(farmer))

    async with context.begin_session() as session:
        copy_id = await copy_photo(
            session,
            directory,
            photo_id=photo_id,
            source_owner_id=farmer.profile_id,
            target_owner_id=other_farmer.profile_id,
            now=clock.now(),
        )
        await delete_owner_photos(session, directory, farmer.profile_id)

    assert (await other_farmer.get(f"/photos/{copy_id}")).status_code == 200
    assert all(str(copy_id) in path.name for path in list_files(context.settings))
