"""Delivery of committed events to the sockets of this process."""
