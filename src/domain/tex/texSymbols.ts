const GREEK_LETTERS = `
  alpha:α beta:β gamma:γ delta:δ epsilon:ε varepsilon:ε zeta:ζ eta:η theta:θ vartheta:θ iota:ι
  kappa:κ lambda:λ mu:μ nu:ν xi:ξ pi:π rho:ρ sigma:σ tau:τ upsilon:υ phi:φ varphi:φ chi:χ psi:ψ
  omega:ω Gamma:Γ Delta:Δ Theta:Θ Lambda:Λ Xi:Ξ Pi:Π Sigma:Σ Upsilon:Υ Phi:Φ Psi:Ψ Omega:Ω`;

const OPERAND_SYMBOLS = `
  infty:∞ partial:∂ nabla:∇ sum:∑ prod:∏ int:∫ iint:∬ iiint:∭ oint:∮ angle:∠ triangle:△ square:□
  odot:⊙ circ:∘ degree:° prime:′ hbar:ℏ ell:ℓ emptyset:∅ varnothing:∅ complement:∁ forall:∀
  exists:∃ neg:¬ dots:… ldots:… cdots:… vdots:⋮ ddots:⋱ langle:⟨ rangle:⟩ lfloor:⌊ rfloor:⌋
  lceil:⌈ rceil:⌉ lbrace:{ rbrace:} vert:| lvert:| rvert:| Vert:‖ lVert:‖ rVert:‖ |:‖`;

const OPERATORS = `
  times:× div:÷ cdot:· ast:* bullet:• pm:± mp:∓ oplus:⊕ otimes:⊗ ne:≠ neq:≠ lt:< gt:> le:≤ leq:≤
  leqslant:≤ ge:≥ geq:≥ geqslant:≥ ll:≪ gg:≫ approx:≈ sim:∼ simeq:≃ cong:≅ equiv:≡ propto:∝
  perp:⊥ bot:⊥ parallel:∥ mid:| in:∈ notin:∉ subset:⊂ subseteq:⊆ subsetneq:⊊ supset:⊃ supseteq:⊇
  cup:∪ cap:∩ setminus:∖ land:∧ wedge:∧ lor:∨ vee:∨ therefore:∴ because:∵ to:→ rightarrow:→
  longrightarrow:→ leftarrow:← leftrightarrow:↔ Rightarrow:⇒ Longrightarrow:⇒ implies:⇒
  Leftarrow:⇐ Leftrightarrow:⇔ iff:⇔ mapsto:↦ rightleftharpoons:⇌ uparrow:↑ downarrow:↓ bmod:mod`;

function parseSymbolTable(table: string): Map<string, string> {
  const entries = Array.from(table.matchAll(/(\S+):(\S+)/g));
  return new Map(entries.map(([, name = '', symbol = '']) => [name, symbol]));
}

/** Unicode for TeX commands that attach to what follows them, by command name. */
export const operandSymbols = parseSymbolTable(GREEK_LETTERS + OPERAND_SYMBOLS);

/** Unicode for TeX commands that stand between two operands, by command name. */
export const operatorSymbols = parseSymbolTable(OPERATORS);
