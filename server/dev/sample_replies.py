"""Replies of the fake model server. They depend on the subject, not on the problem."""

from typing import Any

MATH_ANALYSIS = {
    "cause": "You moved a term across the equals sign and kept its sign, so everything after that"
    " line solved a different equation.",
    "solutionSteps": [
        "Write the equation in the form $ax + b = c$.",
        "Subtract $b$ from both sides: $ax = c - b$.",
        r"Divide both sides by $a$: $x = \frac{c - b}{a}$.",
    ],
    "knowledgePoints": ["linear equations", "inverse operations", "sign rules"],
    "suggestion": "Solve three similar equations, and substitute each result into the original.",
}
PHYSICS_ANALYSIS = {
    "cause": "You substituted values in mixed units, so the result is off by a power of ten.",
    "solutionSteps": [
        "Convert every quantity to SI units.",
        "Add the forces along the direction of motion.",
        r"Apply $F = ma$, which gives $a = \frac{F}{m}$.",
    ],
    "knowledgePoints": ["Newton's second law", "unit conversion", "linear equations"],
    "suggestion": "Write the unit beside every number in your next five problems.",
}
CHEMISTRY_ANALYSIS = {
    "cause": "You compared masses directly, but the coefficients of an equation count moles.",
    "solutionSteps": [
        "Balance the equation.",
        r"Convert the given mass to moles with $n = \frac{m}{M}$.",
        "Apply the mole ratio, then convert back to a mass.",
    ],
    "knowledgePoints": ["mole ratio", "molar mass", "unit conversion"],
    "suggestion": "Write mass, moles, moles, mass as four boxes before you calculate.",
}
BIOLOGY_ANALYSIS = {
    "cause": "You counted genotypes where the question asked for phenotypes.",
    "solutionSteps": [
        "List the gametes of each parent.",
        "Fill in the Punnett square.",
        "Group the cells by the trait that they show: $3 : 1$.",
    ],
    "knowledgePoints": ["Punnett square", "dominant alleles"],
    "suggestion": "Work two crosses and give both the genotype and the phenotype ratio for each.",
}
ENGLISH_ANALYSIS = {
    "cause": "You used the simple past for both actions, which hides which one came first.",
    "solutionSteps": [
        "Find the two actions and put them in order.",
        "Put the earlier one in the past perfect: had, then the past participle.",
        "Keep the later one in the simple past.",
    ],
    "knowledgePoints": ["past perfect", "sequence of tenses"],
    "suggestion": "Write five sentences about yesterday that begin with “By the time”.",
}
DEFAULT_ANALYSIS = {
    "cause": "Your answer addresses the topic, but misses one condition of the question.",
    "solutionSteps": [
        "Underline what the question asks for, and each condition.",
        "Recall the definition of each key term.",
        "Check your answer against every condition.",
    ],
    "knowledgePoints": ["reading the question", "key terms"],
    "suggestion": "Restate the question in your own words before you answer it.",
}
ANALYSIS_BY_SUBJECT_KEYWORD = {
    "math": MATH_ANALYSIS,
    "algebra": MATH_ANALYSIS,
    "physics": PHYSICS_ANALYSIS,
    "chem": CHEMISTRY_ANALYSIS,
    "bio": BIOLOGY_ANALYSIS,
    "english": ENGLISH_ANALYSIS,
}


def build_sample_analysis(subject: str) -> dict[str, Any]:
    for keyword, analysis in ANALYSIS_BY_SUBJECT_KEYWORD.items():
        if keyword in subject.casefold():
            return analysis
    return DEFAULT_ANALYSIS


def build_sample_summary(names: list[str]) -> dict[str, Any]:
    first_name, *other_names = names[:3]
    sentences = [f"Start with {first_name}: it is the point that costs you the most."]
    if other_names:
        sentences.append(f"Then move on to {' and '.join(other_names)}.")
    sentences.append("Redo two of those mistakes each day this week with the answers covered.")
    return {"text": " ".join(sentences)}
