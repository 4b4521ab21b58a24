"""Gunicorn reads this file from the working directory."""

# Analyses and WebSockets wait for long periods; each occupies a greenlet instead of a thread.
worker_class = "gevent"

# Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes a connection first.
keepalive = 75

# Its default path is shared by every instance that the same system user runs.
control_socket_disable = True
