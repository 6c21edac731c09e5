from django.urls import path

from labels.views import LabelReadingView

urlpatterns = [path("labels/read", LabelReadingView.as_view())]
