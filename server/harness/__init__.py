"""Runs the production entry points on temporary data, for tests and benchmarks."""
