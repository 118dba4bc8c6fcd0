"""Accounts, endpoints and scheduled jobs for the people who run the relay."""
