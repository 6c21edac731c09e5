from django.urls import path

from catalogue.views import AlternativesView, BarcodeLookupView, OverrideView, SearchView

urlpatterns = [
    path("products", BarcodeLookupView.as_view()),
    path("products/search", SearchView.as_view()),
    path("products/<uuid:id>/alternatives", AlternativesView.as_view()),
    path("products/<uuid:id>/override", OverrideView.as_view()),
]
