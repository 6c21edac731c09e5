import os
import sys
from contextlib import contextmanager

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from rest_framework.test import APIClient

from labels import service
from labels.benchmark.distortion import encode_photo
from labels.tests.factories import INGREDIENTS, create_photo

MEGABYTE = 1024 * 1024
BLANK_PHOTO = encode_photo(Image.new("RGB", (64, 48), (200, 195, 185)))


def post_photo(client, content):
    upload = SimpleUploadedFile("label.jpg", content)
    return client.post("/labels/read", {"photo": upload}, format="multipart")


def get_error(response):
    return response.status_code, response.json()["code"]


@contextmanager
def record_file_writes():
    """Yields the paths that Python code opens for writing. An audit hook cannot be removed."""
    paths = []
    is_recording = True

    def record_event(event, arguments):
        if is_recording and event == "open" and arguments[2] & (os.O_WRONLY | os.O_RDWR):
            paths.append(str(arguments[0]))

    sys.addaudithook(record_event)
    try:
        yield paths
    finally:
        is_recording = False


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_returns_ingredients_in_printed_order(api_client, image_format):
    response = post_photo(api_client, encode_photo(create_photo(), image_format))
    assert (response.status_code, response.json()) == (200, {"ingredients": INGREDIENTS})


def test_returns_empty_list_for_blank_surface(api_client):
    response = post_photo(api_client, BLANK_PHOTO)
    assert (response.status_code, response.json()) == (200, {"ingredients": []})


def test_returns_422_for_blurred_photo(api_client):
    response = post_photo(api_client, encode_photo(create_photo(blur_radius=8)))
    assert get_error(response) == (422, "blurred")


def test_returns_422_for_dark_photo(api_client):
    response = post_photo(api_client, encode_photo(Image.new("RGB", (64, 48), (8, 8, 8))))
    assert get_error(response) == (422, "too_dark")


@pytest.mark.parametrize(
    ("size", "expected_status"), [(0, 200), (14 * MEGABYTE, 200), (16 * MEGABYTE, 413)]
)
def test_writes_no_file_at_any_upload_size(api_client, monkeypatch, size, expected_status):
    monkeypatch.setattr(sys, "dont_write_bytecode", True)
    with record_file_writes() as written_paths:
        response = post_photo(api_client, BLANK_PHOTO.ljust(size, b"\0"))
    assert (response.status_code, written_paths) == (expected_status, [])


def test_returns_413_for_more_than_15_megabytes(api_client):
    response = post_photo(api_client, bytes(15 * MEGABYTE + 1))
    assert get_error(response) == (413, "photo_too_large")


def test_returns_400_for_non_image(api_client):
    assert get_error(post_photo(api_client, b"%PDF-1.7")) == (400, "invalid_photo")


def test_returns_400_when_photo_is_missing(api_client):
    response = api_client.post("/labels/read", {"name": "label"}, format="multipart")
    assert get_error(response) == (400, "invalid")


def test_returns_400_for_too_many_files(api_client):
    uploads = [SimpleUploadedFile("label.jpg", b"x") for _ in range(101)]
    response = api_client.post("/labels/read", {"photo": uploads}, format="multipart")
    assert get_error(response) == (400, "parse_error")


def test_requires_authentication():
    assert post_photo(APIClient(), BLANK_PHOTO).status_code == 401


def test_applies_the_labels_rate_limit(api_client, settings):
    settings.REST_FRAMEWORK = {
        **settings.REST_FRAMEWORK,
        "DEFAULT_THROTTLE_RATES": {"labels": "1/day"},
    }
    post_photo(api_client, BLANK_PHOTO)
    assert get_error(post_photo(api_client, BLANK_PHOTO)) == (429, "throttled")


def test_returns_429_with_retry_delay_when_queue_is_full(api_client, monkeypatch):
    monkeypatch.setattr(service, "reading_queue", service.BoundedQueue(capacity=1))
    with service.reading_queue.acquire():
        response = post_photo(api_client, BLANK_PHOTO)
    assert get_error(response) == (429, "reader_busy")
    assert response.headers["Retry-After"] == "2"


def test_releases_queue_slot_after_an_error(api_client, monkeypatch):
    monkeypatch.setattr(service, "reading_queue", service.BoundedQueue(capacity=1))
    assert post_photo(api_client, encode_photo(create_photo())[:2000]).status_code == 400
    assert post_photo(api_client, BLANK_PHOTO).status_code == 200
