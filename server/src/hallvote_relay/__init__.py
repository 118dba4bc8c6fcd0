"""Stores and forwards the end-to-end encrypted events of Hallvote groups."""
