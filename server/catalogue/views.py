import uuid

from django.db import transaction
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import lock_user
from catalogue.alternatives import find_alternatives
from catalogue.barcodes import normalize_barcode
from catalogue.models import IngredientOverride, Product
from catalogue.overrides import save_override
from catalogue.search.engine import search_products
from catalogue.serializers import (
    AlternativesResponseSerializer,
    BarcodeParametersSerializer,
    CatalogueProductSerializer,
    IngredientOverrideSerializer,
    OverrideInputSerializer,
    SearchParametersSerializer,
    SearchResponseSerializer,
)


class BarcodeLookupView(APIView):
    @extend_schema(
        operation_id="getProductByBarcode",
        parameters=[BarcodeParametersSerializer],
        responses=CatalogueProductSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns the product with the barcode, or 404."""
        parameters = BarcodeParametersSerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        barcode = normalize_barcode(parameters.validated_data["barcode"])
        if barcode is None:
            raise NotFound("barcode is not a valid GTIN")
        return Response(
            CatalogueProductSerializer(get_object_or_404(Product, barcode=barcode)).data
        )


class SearchView(APIView):
    @extend_schema(
        operation_id="searchProducts",
        parameters=[SearchParametersSerializer],
        responses=SearchResponseSerializer,
    )
    def get(self, request: Request) -> Response:
        """Searches by name, brand, product type or barcode."""
        parameters = SearchParametersSerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        return Response(SearchResponseSerializer(search_products(**parameters.validated_data)).data)


class AlternativesView(APIView):
    @extend_schema(operation_id="getAlternatives", responses=AlternativesResponseSerializer)
    def get(self, request: Request, id: uuid.UUID) -> Response:
        """Returns popular products of the same type, which the device scores and filters."""
        alternatives = find_alternatives(get_object_or_404(Product, id=id))
        return Response(AlternativesResponseSerializer({"results": alternatives}).data)


class OverrideView(APIView):
    @extend_schema(
        operation_id="putOverride",
        request=OverrideInputSerializer,
        responses=IngredientOverrideSerializer,
    )
    def put(self, request: Request, id: uuid.UUID) -> Response:
        """Stores the user's ingredients for a catalogue product or a product of their own.

        An older `editedAt` never replaces a newer one. The response is the stored override.
        """
        serializer = OverrideInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        with transaction.atomic():
            override = save_override(lock_user(request), id, serializer.validated_data)
        return Response(IngredientOverrideSerializer(override).data)

    @extend_schema(operation_id="deleteOverride", responses={204: None})
    @transaction.atomic
    def delete(self, request: Request, id: uuid.UUID) -> Response:
        """Deletes the user's override, if there is one."""
        IngredientOverride.objects.filter(user=lock_user(request), product_id=id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
