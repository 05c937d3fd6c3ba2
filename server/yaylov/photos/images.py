"""Decodes an upload and encodes it again, which drops EXIF and every other kind of metadata."""

import io
import threading
from contextlib import nullcontext
from dataclasses import dataclass

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from yaylov.photos.errors import InvalidPhotoError, PhotoTooLargeError
from yaylov.photos.models import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_JPEG_PIXEL_COUNT = 50_000_000
# Only JPEG can be decoded at a reduced scale, so the other formats need far more memory a pixel.
MAX_OTHER_PIXEL_COUNT = 12_500_000
# Largest first, because each size is shrunk in place from the previous one.
MAX_EDGE_PIXELS = {PhotoSize.FULL: 1600, PhotoSize.THUMBNAIL: 400}
# The app uploads at 70, so a higher value would only add bytes.
JPEG_QUALITY = 75
# Shrinks by whole factors down to the target size first, which takes a third of the time.
REDUCING_GAP = 1.0
LARGE_PIXEL_COUNT = 8_000_000

# Decoding takes up to 12 bytes a pixel whatever the file's size, so large images run serially.
large_image_lock = threading.Lock()


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    jpeg_by_size: dict[PhotoSize, bytes]


def process_image(content: bytes) -> ProcessedImage:
    """Blocks for up to a second; call it in a worker thread."""
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidPhotoError from error
    width, height = image.size
    jpeg_by_size = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge), reducing_gap=REDUCING_GAP)
        jpeg_by_size[size] = encode_jpeg(image)
    return ProcessedImage(width, height, jpeg_by_size)


def decode_image(content: bytes) -> Image.Image:
    """Return upright RGB pixels on white, at most the full size, with no metadata."""
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        pixel_count = source.width * source.height
        is_jpeg = isinstance(source, JpegImageFile)
        if pixel_count > (MAX_JPEG_PIXEL_COUNT if is_jpeg else MAX_OTHER_PIXEL_COUNT):
            raise PhotoTooLargeError
        max_edge = MAX_EDGE_PIXELS[PhotoSize.FULL]
        with large_image_lock if pixel_count > LARGE_PIXEL_COUNT else nullcontext():
            source.thumbnail((max_edge, max_edge))
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        image = Image.new("RGB", source.size, "white")
        if source.has_transparency_data:
            pixels = source.convert("RGBA")
            image.paste(pixels, mask=pixels)
        else:
            image.paste(source)
    # Transposing `source` would serialise its EXIF again, which fails on a malformed tag.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
