"""Verifies the app's sample exports without any of the app's code."""
