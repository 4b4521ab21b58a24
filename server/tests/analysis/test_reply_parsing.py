import json

import pytest

from errata.analysis.reply_parsing import extract_json_object

TEX_SAMPLES = [
    r"$\frac{1}{2} \times 4$",
    r"$k \neq \beta$",
    r"$\left( \theta \right)$",
    r"$\sqrt{2} \cdot \underline{x}$",
    r"$E = h\nu$",
    r"$a \ne 0$",
    r"$$a \ne 0$$",
    r"$ a \ne 0 $",
    r"$A \ncong B \nRightarrow f \nearrow$",
    r"$\nabla f \notin \{1\}$",
    r"$50\,\%$",
]


@pytest.mark.parametrize("text", TEX_SAMPLES)
def test_restores_unescaped_tex(text):
    assert extract_json_object(f'{{"text": "{text}"}}') == {"text": text}


@pytest.mark.parametrize(
    "text",
    [
        *TEX_SAMPLES,
        r"$\begin{cases} x \\ y \end{cases}$",
        "First line\nequals the second",
        "They are\nparallel lines, so $a = b$",
        "Substitute:\nu = 3, so $x = 1$",
        "Cases:\ni) $x > 0$",
        "$a$ 的情况:\ni) 当$x > 0$",
        "A pen costs $3,\nless than US$12",
        "for x in y:\n\tprint(x)",
        'Say "théorème" {"a": 1} 方程',
    ],
)
def test_preserves_correctly_escaped_text(text):
    assert extract_json_object(json.dumps({"text": text})) == {"text": text}


def test_restores_tex_that_is_only_partly_escaped():
    assert extract_json_object(r'{"text": "\\pi \times 2"}') == {"text": r"\pi \times 2"}


@pytest.mark.parametrize(
    "content",
    [
        '<think>{"a": 0}</think>{"a": 1}',
        'try {"a": 0}</think>{"a": 1}',
        'Draft: {"a": 0} Final: {"a": 1}',
        'For the set {2,5}: {"a": 1} and not {}.',
    ],
)
def test_selects_the_final_object(content):
    assert extract_json_object(content) == {"a": 1}


@pytest.mark.parametrize(
    "content", ["", "[1]", '<think>{"a": 0}', '<think>{"a": 0}</think>', '{"a": 0} {"a": ']
)
def test_raises_without_a_complete_final_object(content):
    with pytest.raises(ValueError, match="complete JSON object"):
        extract_json_object(content)
