"""Extracts the JSON object from the text that a model generated."""

import json
import re

from errata.analysis.tex_escaping import escape_tex_commands

OBJECT_START_PATTERN = re.compile(r'\{\s*"')


def extract_json_object(content: str) -> object:
    """Return the last top-level JSON object in `content`, or raise ValueError if it has none."""
    text = escape_tex_commands(_remove_reasoning(content))
    # strict=False accepts a literal newline inside a string.
    decoder = json.JSONDecoder(strict=False)
    last_object = None
    index = 0
    while match := OBJECT_START_PATTERN.search(text, index):
        try:
            last_object, index = decoder.raw_decode(text, match.start())
        except json.JSONDecodeError:
            # An earlier object is a draft, and no substitute for a truncated final one.
            last_object, index = None, match.end()
    if last_object is None:
        raise ValueError("content does not end with a complete JSON object")
    return last_object


def _remove_reasoning(content: str) -> str:
    # Some chat templates put the opening tag in the prompt, and truncation drops the closing tag.
    return content.rpartition("</think>")[2].partition("<think>")[0]
