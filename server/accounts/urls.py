from django.urls import path

from accounts.views import AnonymousSignInView, CurrentUserView

urlpatterns = [
    path("auth/anonymous", AnonymousSignInView.as_view()),
    path("me", CurrentUserView.as_view()),
]
