from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_cache_control

RequestHandler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: RequestHandler) -> RequestHandler:
    """Keeps searches and barcodes out of the phone's HTTP cache, which the app cannot erase."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        patch_cache_control(response, no_store=True)
        return response

    return handle_request
