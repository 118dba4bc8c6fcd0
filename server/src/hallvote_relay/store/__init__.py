"""Reads and writes of groups, events and icons."""
