"""Development entry points and fakes. The `errata` package never imports them."""
