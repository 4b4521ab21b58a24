"""Errata's API: sign-in, subscriptions, AI analysis and sync."""
