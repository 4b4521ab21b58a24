"""Mistake analyses and weak-point summaries from a language model."""
