r"""Escapes the TeX backslashes that a model left unescaped in JSON text.

`\sqrt` is invalid JSON. `\frac`, `\times` and `\neq` are valid, but would decode to a control
character and the remainder of the command.
"""

import re

# `\n` followed by letters is a newline, unless it spells one of these commands.
N_COMMANDS = {
    "nLeftrightarrow",
    "nRightarrow",
    "nabla",
    "ncong",
    "nearrow",
    "neq",
    "newline",
    "ngeq",
    "ngeqslant",
    "ngtr",
    "nleq",
    "nleqslant",
    "notin",
    "nrightarrow",
    "nsim",
    "nsubseteq",
    "nsupseteq",
    "nwarrow",
}
# A line of prose can begin with the remainder of these, so they are commands only in a formula.
FORMULA_N_COMMANDS = {"ne", "neg", "nexists", "ni", "nless", "nmid", "not", "nparallel", "nu"}

# A dollar sign before a digit begins a price, so it does not close a formula.
FORMULA_PATTERN = re.compile(r'\$\$[^$"]+\$\$|\$[^$"]+\$(?!\d)')
BACKSLASH_PATTERN = re.compile(
    r"""
      \\ ["\\/]
    | \\ u[0-9a-fA-F]{4}
    | \\ n (?:\\t)+       # an indented line
    | \\ [bfrt] (?![a-z])
    | \\ (?P<name>[A-Za-z]*)  # none of the JSON escapes above: TeX, or a newline and a word
    """,
    re.VERBOSE,
)


def escape_tex_commands(json_text: str) -> str:
    json_text = FORMULA_PATTERN.sub(
        lambda formula: _escape_commands(formula[0], FORMULA_N_COMMANDS), json_text
    )
    return _escape_commands(json_text, N_COMMANDS)


def _escape_commands(text: str, n_commands: set[str]) -> str:
    def escape_match(match: re.Match[str]) -> str:
        name = match["name"]
        is_json_escape = name is None or (name.startswith("n") and name not in n_commands)
        return match[0] if is_json_escape else f"\\{match[0]}"

    return BACKSLASH_PATTERN.sub(escape_match, text)
