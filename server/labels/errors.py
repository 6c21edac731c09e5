from rest_framework import exceptions, status


class PhotoTooLargeError(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "photo_too_large"


class InvalidPhotoError(exceptions.APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_photo"
    default_detail = "photo must be a complete JPEG, PNG, WebP or HEIC image."


class BlurredPhotoError(exceptions.APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "blurred"
    default_detail = "photo is too blurred for text recognition."


class DarkPhotoError(exceptions.APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "too_dark"
    default_detail = "photo is too dark for text recognition."


class ReaderBusyError(exceptions.Throttled):
    default_code = "reader_busy"
    default_detail = "The label reader's queue is full."
