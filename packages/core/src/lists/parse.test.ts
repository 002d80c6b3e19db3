import fc from "fast-check";
import { describe, expect, it } from "vitest";
import cases from "./attendance-lists.json" with { type: "json" };
import { personName } from "./name-only";
import { parseAttendanceList, readList } from "./parse";

/** "Caio, Paredes🧤, Rui:out": going unless it says otherwise. */
const read = (text) =>
  parseAttendanceList(text)
    .entries.map(
      (e) => `${e.name}${e.keeper ? "🧤" : ""}${e.answer === "in" ? "" : `:${e.answer}`}`,
    )
    .join(", ");

describe("parseAttendanceList", () => {
  it.each(cases.lists)("$note", ({ text, expect: entries }) => {
    expect(parseAttendanceList(text).entries).toEqual(entries);
  });

  const resaved = {
    "Windows line ends": (text) => text.replace(/\r?\n/g, "\r\n"),
    "old Mac line ends": (text) => text.replace(/\r?\n/g, "\r"),
    "decomposed accents": (text) => text.normalize("NFD"),
    "no-break spaces": (text) => text.replaceAll(" ", "\u00a0"),
    "indented lines": (text) => text.replace(/^/gm, " \t"),
    "direction marks": (text) => text.replace(/^/gm, "\u200e"),
    "an empty line after each": (text) => text.replaceAll("\n", "\n\n"),
    "a copied message's stamp": (text) => `[10:02, 11/05/2027] Beto: ${text}`,
  };
  it.each(Object.entries(resaved))("reads the same lists with %s", (_, resave) => {
    for (const { text, expect: entries } of cases.lists) {
      expect(parseAttendanceList(resave(text)).entries).toEqual(entries);
    }
  });

  // Made-up lists, model-labelled.
  it.each([
    [
      "1Caio\n2 .Léo\n3.- Rui\n(4) Ivo\n#5 Zé\n6: Nuno\n7° Vavá\n8 – Tadeu\n9=Binho",
      "Caio, Léo, Rui, Ivo, Zé, Nuno, Vavá, Tadeu, Binho",
    ],
    ["*1.* Caio\n*2 - Léo*\n_3. Rui_\n4. *Ivo*\n*5* Zé", "Caio, Léo, Rui, Ivo, Zé"],
    ["🔟 Caio\n1️⃣1️⃣ - Léo\n① Rui\n1️⃣2️⃣Ivo", "Caio, Léo, Rui, Ivo"],
    [
      "13/05\n13.05.27\n20:00\n20h30\n20 hs\n15 vagas\n12,50 cada\n20 reais\n13 de maio\n5ª feira\n7 x 7\n1. Caio",
      "Caio",
    ],
    ["✅ Caio\n❌ Léo\n❓ Rui\n🧤 Paredes ✅", "Caio, Léo:out, Rui:maybe, Paredes🧤"],
    ["⚽ Racha de quinta ⚽\n⚽ Caio\n⚽️ Léo\n⚽ Rui", "Caio, Léo, Rui"],
    ["⚽ Racha de quinta\n1⚽ Caio\n⚽ 2. Léo", "Caio, Léo"],
    ["👉 Caio\n🔹Léo\n▪️ Rui\n> Ivo\n-Zé", "Caio, Léo, Rui, Ivo, Zé"],
    ["1. Caio\n2. ~Léo~\n~3. Rui~\n4. Ivo", "Caio, Léo:out, Rui:out, Ivo"],
    [
      "1. Caio vou\n2. Léo não vai\n3. Rui\n4. Ivo - não\n5. Zé (fora)\n6. Nuno tô dentro",
      "Caio, Léo:out, Rui:none, Ivo:out, Zé:out, Nuno",
    ],
    [
      "1. Caio (não pagou)\n2. Léo não pago\n3. Rui (vai atrasar)\n4. Ivo, chega 20h30",
      "Caio, Léo, Rui, Ivo",
    ],
    [
      "1. Caio?\n2. Léo 🤔\n3. Rui a confirmar\n4. Ivo em dúvida",
      "Caio:maybe, Léo:maybe, Rui:maybe, Ivo:maybe",
    ],
    [
      "1. Caio PG✅\n2. Léo 12,50\n3. Rui R$15\n4. Ivo mensalista\n5. Zé [pix]\n6. Nuno 💰",
      "Caio, Léo, Rui, Ivo, Zé, Nuno",
    ],
    [
      "1. Pago\n2. Gol\n3. Fora\n4. Gol pago\n5. Okada\n6. Zé Pagode\n7. Ana Simões",
      "Pago, Gol, Fora, Gol, Okada, Zé Pagode, Ana Simões",
    ],
    [
      "1. Goleiro: Paredes\n2. Luvas goleiro\n3. Muralha (G)\n4. Dida - GK\n5. (gol) Taffa\nG1 - Jô",
      "Paredes🧤, Luvas🧤, Muralha🧤, Dida🧤, Taffa🧤, Jô🧤",
    ],
    ["Goleiros\n1. Paredes\n2. Luvas\n\n3. Caio", "Paredes🧤, Luvas🧤, Caio"],
    ["GOLEIROS (2 vagas):\n1- Paredes\n1- Caio\n2- Léo", "Paredes🧤, Caio, Léo"],
    ["Goleiro 1: Paredes\nGoleiro 2:\nJogadores de linha\n1. Caio", "Paredes🧤, Caio"],
    ["Goleiros: Paredes e Luvas (chega tarde, avisou)\n1. Caio", "Paredes🧤, Luvas🧤, Caio"],
    ["Goleiros: 2 vagas\n1. Paredes", "Paredes🧤"],
    [
      "Lista - pelada de quinta\nConfirmados: Caio, Léo e Rui\nFora: Ivo",
      "Caio, Léo, Rui, Ivo:out",
    ],
    [
      "✅ Confirmados (2)\n1. Caio\n2. Léo\n❌ Não vão\n1. Rui ❌\n❓ Dúvida\n1. Ivo",
      "Caio, Léo, Rui:out, Ivo:maybe",
    ],
    [
      "1. Caio\n--- RESERVAS ---\n2. Léo\nGoleiro reserva\n1. Luvas\nF O R A\n- Rui\nDM 🚑\n- Ivo",
      "Caio, Léo:waitlist, Luvas🧤:waitlist, Rui:out, Ivo:out",
    ],
    [
      "Ausentes\n1. Rui\nMensalistas\n1. Caio\nAvulsos\n1. Léo (espera)",
      "Rui:out, Caio, Léo:waitlist",
    ],
    [
      "Regras da pelada:\n1. Sem carrinho\n2. Dez minutos\n\n1. Caio\nObs: tragam colete\n2. Léo",
      "Caio, Léo",
    ],
    [
      "- Local: Arena Lapa\n- *Valor:* 12,50\n- Pix: caixa@example.com\n- https://example.com/j/ABC\n- Caio",
      "Caio",
    ],
    [
      "1. Caio\n2. vaga\n3. ______\n4. ?\n5. Quem não pagar até quarta perde a vaga na lista",
      "Caio",
    ],
    [
      "1. @Caio Prado\n2. Léo Jr.\n3. 𝐑𝐮𝐢\n4. D’Ávila\n5. J. Pedro\n6. CR7",
      "Caio Prado, Léo Jr, Rui, D'Ávila, J. Pedro, CR7",
    ],
    [
      "Mensalista: R$ 60\nAvulso - 15 reais\nDiaristas: avisem até quarta\n1. Caio\nConvidado: Zé",
      "Caio, Zé",
    ],
    ["Quinta 20h 1- Caio 2- Léo 3- Rui", "Caio, Léo, Rui"],
    ["1. Caio <Mensagem editada>\n2. @~Zé @~Nuno\n11Zé", "Caio, Zé Nuno, Zé"],
    [
      "1. Caio (não vai pagar hoje)\n2. Léo 🔴⚫\n3. Rui ❌ não pagou\n4. Ivo Juiz de Fora\n5. Zé (talvez atrase)",
      "Caio, Léo, Rui, Ivo Juiz de Fora, Zé",
    ],
    ["1. Caio (tá de fora)\n2. Léo (não vai poder)\n3. Rui", "Caio:out, Léo:out, Rui:none"],
    ["1. Caio saiu\n2. Léo (desistiu)\n3. Rui no lugar do Ivo", "Caio:out, Léo:out, Rui"],
    ["✅ = pago\n❓ - Dúvida\nLinha\n1. Caio ✅\n2. Léo", "Caio, Léo"],
    ["- Arena Lapa\n❌ Sem chuteira de trava\n🧤 Paredes\n1. Caio", "Paredes🧤, Caio"],
    ["1. Caio tá de fora", "Caio:out"],
    ["- Caio\nSuplentes abaixo\n1. Léo", "Caio, Léo:waitlist"],
    ["- Caio\nEspera\n1. Léo", "Caio, Léo:waitlist"],
    [
      "1. Caio\nLista de espera caso alguém desista\n2. Léo\nQuem não vai coloca o nome aqui 👇\n1. Rui\nNão confirmaram\n1. Ivo",
      "Caio, Léo:waitlist, Rui:out, Ivo:none",
    ],
    ["Quem não vai avisa antes\n1. Caio\nQuem não vai paga multa\n2. Léo", "Caio, Léo"],
    ["Goleiro:\nGoleiro:\n\n1- Caio\n2- Léo", "Caio, Léo"],
    [
      "Goleiro 1- Paredes\nGoleiro 2:\n1- Caio\nG- Luvas\nG2 Dida",
      "Paredes🧤, Caio, Luvas🧤, Dida🧤",
    ],
    [
      "Goleiros:\nParedes\n\n1. Caio\n2. Léo\n3. Rui\n4. Ivo\n5. Zé",
      "Paredes🧤, Caio, Léo, Rui, Ivo, Zé",
    ],
    [
      "🥅 Paredes\n🏃 Linha\n🏃‍♂️ Caio\n🏃🏽 Léo\n▶️ Rui\n➖ Ivo\n⚫ Zé",
      "Paredes🧤, Caio, Léo, Rui, Ivo, Zé",
    ],
    ["13 MAIO\n18 NOMES\n7 contra 7\n1 Marco\n2 Léo (não sei ainda)", "Marco, Léo:maybe"],
    ["1. Caio\n🔴 COLETE\n1. Léo\n🚫 Sem bebida na quadra", "Caio, Léo"],
    ["1. Caio\n*REGRAS DO NOSSO FUT DE QUINTA*\n1. Respeito\n❌ Chuteira de trava", "Caio"],
    ["1. Caio\nChurrasco 🍖\n1. Caio\n2. Ivo", "Caio"],
    ["Não vão\n1. Rui\n\nQuem vai jogar?\n1. Caio", "Rui:out, Caio"],
    ["1. Caio\nRESERVAS/ESPERA\nMensalistas têm prioridade\n1. Rui", "Caio, Rui:waitlist"],
    ["1. Caio\nFora essa semana: Rui e Ivo", "Caio, Rui:out, Ivo:out"],
    ["Obs: quem não pagar perde a vaga\nChurrasco: R$ 30\n1. Caio", "Caio"],
    [
      "Desistência: só até quarta\n1. Caio\nEspera: caso alguém desista\n1. Léo",
      "Caio, Léo:waitlist",
    ],
    ["Reserva: 20h às 21h\n1. Caio", "Caio"],
    ["🚨 *ATENÇÃO* 🚨\n1. Caio\n2. Léo", "Caio, Léo"],
    ["Atenção\n1. Levar colete\n\nLista\n1. Caio", "Caio"],
    ["11/05/2027 10:02 - Beto: 1. Caio\n2. Léo", "Caio, Léo"],
    [
      "Going\n1. Sam\nGoalkeepers\n1. Max\nWaitlist\n1. Tom\nNot going\n1. Ben",
      "Sam, Max🧤, Tom:waitlist, Ben:out",
    ],
  ])("reads %j", (text, people) => {
    expect(read(text)).toBe(people);
  });

  it.each([
    "❌ Não vão hoje",
    "❌ AUSENTES/DM",
    "🚫 Ausências justificadas 🚫",
    "Mensalistas que não vão:",
    "Mensalistas fora",
    "Desistiram:",
    "Não poderão ir",
    "Faltas e lesionados",
  ])("confirms nobody under %j", (heading) => {
    expect(read(`1. Caio\n\n${heading}\n1. Rui`)).toBe("Caio, Rui:out");
  });

  it("shows what it skipped, but not headings or free slots", () => {
    const { skipped } = parseAttendanceList(
      "Quinta 20h\n\nLinha\n1. Caio +1\n2.\n3. @5511912345678",
    );
    expect(skipped).toEqual(["Quinta 20h", "1. Caio +1", "3. @5511912345678"]);
  });

  it("takes a lone bare name only when names were asked for", () => {
    const text = "Paredes (gol)\n+55 11 91234-5678";
    expect(read(text)).toBe("");
    const { entries, skipped } = readList(text, { bareNames: true });
    expect(entries.map(({ name }) => name)).toEqual(["Paredes"]);
    expect(skipped).toEqual(["+55 11 91234-5678"]);
  });

  describe.each(
    Object.entries({
      "a heading that nobody knows": [
        ["1. Ivo\n2. Rui\nVeteranos\n1. Nuno", "Ivo, Rui, Nuno:ask"],
        ["1️⃣ Ivo\nFora\n1️⃣ Rui\nQuem leva a cerveja 🍺\n1️⃣ Nuno", "Ivo, Rui:out, Nuno:ask"],
        ["- Ivo\nEspera:\n\nMolecada:\n- Nuno\n- Téo ❌", "Ivo, Nuno:ask, Téo:out"],
        ["Goleiros\n1. Paredes\n*Molecada*\nNuno", "Paredes🧤, Nuno:ask"],
        ["1. Ivo\nMolecada:\n2. Nuno", "Ivo, Nuno"],
        ["Molecada:\n1. Nuno", "Nuno"],
      ],
      "a heading with a slip": [
        ["1. Ivo\nSuplenets\n2. Nuno\nAuzentes: Rui", "Ivo, Nuno:waitlist, Rui:out"],
        ["1. Ivo\nLista de espra\n1. Nuno\nFORRA\n1. Rui", "Ivo, Nuno:waitlist, Rui:out"],
        ["Goleros\n1. Paredes\nLinah:\n2. Ivo", "Paredes🧤, Ivo"],
        ["Linda\nDora\nBranco", "Linda, Dora, Branco"],
      ],
      "several copies": [
        ["Quinta 20h\n1. Ivo\n2. Rui\n\nQuinta 20h\n1. Ivo\n2. Nuno", "Ivo, Nuno"],
        ["1. Ivo\n2. Rui\n1. Ivo\n2. Rui\n3. Téo", "Ivo, Rui, Téo"],
        [
          "11/05/27 9:10 - Ivo: 1. Ivo\nFora\n1. Rui\n11/05/27 9:12 - Rui: 1. Rui\nEspera\n11/05/27 9:15 - Téo: Fechou",
          "Rui",
        ],
        [
          "[09:10, 11/05] Ivo: 1. Ivo\n2. Rui\n[09:11, 11/05] Ivo: Espera\n1. Nuno",
          "Ivo, Rui, Nuno:waitlist",
        ],
      ],
      "bare names": [
        ["Pelada de quinta\nArena Lapa\n\nivo\nRui matos ✅\nBora!", "ivo, Rui matos"],
        ["Caio, Léo e Rui\nParedes (gol)", "Caio, Léo, Rui, Paredes🧤"],
        ["1. Caio\nEspera\nIvo\nNuno\n\nFora\nRui", "Caio, Ivo:waitlist, Nuno:waitlist, Rui:out"],
        ["Ivo\nRui\nEspera\n1. Nuno", "Ivo, Rui, Nuno:waitlist"],
        ["Confirmados\nClube Pinheiros\n\n1. Caio\nFora\n1. Rui\nAté mais", "Caio, Rui:out"],
        ["Linha\nCaio\nBola\nIvo\nFora\nRui\nPix:\nCaio Prado", "Caio, Bola, Ivo, Rui:out"],
        ["Boa noite galera\nQuem vai amanhã?\nTragam a bola", ""],
      ],
      "lost line breaks": [
        ["1.Ivo 2.Rui", "Ivo, Rui"],
        ["13/05 20:00 1) Ivo, 2) Caio 10, 3) Rui", "Ivo, Caio 10, Rui"],
        ["1 Ivo 2 Rui 3 Nuno", "Ivo, Rui, Nuno"],
        ["1️⃣ Ivo 2️⃣ Rui", "Ivo, Rui"],
        ["Sábado • Ivo • Rui", "Ivo, Rui"],
        ["1-Ivo\n2-Rui 3-Nuno", "Ivo, Rui, Nuno"],
        [
          "Quinta Goleiros: 1-Paredes Linha 1-Ivo 2-Rui Lista de espera 1-Nuno Fora: Téo",
          "Paredes🧤, Ivo, Rui, Nuno:waitlist, Téo:out",
        ],
        ["G1 - Paredes 1 - Ivo 2 - Rui S1 - Nuno", "Paredes🧤, Ivo, Rui, Nuno:waitlist"],
      ],
      "lettered counts": [
        [
          "L1. Ivo\nR1) Nuno\nE2: Téo\nSup 3 - Rui",
          "Ivo, Nuno:waitlist, Téo:waitlist, Rui:waitlist",
        ],
        ["S1 Nuno\n1. Ivo\nX1 - Téo\n1G - Luvas", "Nuno:waitlist, Ivo, Téo:ask, Luvas🧤"],
      ],
      "two people in a slot": [
        ["1. ~Caio~ Guga", "Caio:out, Guga"],
        ["1. Otávio (saiu) Vitor", "Otávio:out, Vitor"],
        ["1. Tadeu e Nuno", "Tadeu, Nuno"],
        ["1. Caio saiu, entrou o Guga\n2. Ivo ❌ Rui", "Caio:out, Guga, Ivo:out, Rui"],
        ["1. Caio -> Guga\n2. Ivo / Rui + Téo", "Caio:out, Guga, Ivo, Rui, Téo"],
        ["1. ~Caio~ machucou\n2. Ivo, Pago\n3. Rui / Zagueiro", "Caio:out, Ivo, Rui"],
      ],
      "a cross on a sign-up list": [
        [
          "1. Caio\n2. Léo ❌\n3. Rui\n4. Ivo pg\n5. Zé\n6. Téo",
          "Caio, Léo:out, Rui, Ivo, Zé, Téo",
        ],
      ],
    }),
  )("with %s", (_, lists) => {
    it.each(lists)("reads %j", (text, people) => {
      expect(read(text)).toBe(people);
    });
  });

  it.each([
    ["Ivo (amigo do Caio)", "Ivo", "caio"],
    ["Marcos (amigo Rui)", "Marcos", "rui"],
    ["Marcos amigo do Rui Matos pago", "Marcos", "rui matos"],
    ["Marcos - conv. Léo ✅", "Marcos", "leo"],
    ["Marcos (cunhado Zé)", "Marcos", "ze"],
    ["Amigo do Beto", "Amigo do Beto", "beto"],
    ["Marcos (convidado)", "Marcos", null],
  ])("takes %j for a guest", (line, name, host) => {
    expect(readList(`1. ${line}`, {}).entries).toMatchObject([{ name, guest: true, host }]);
  });

  it.each([
    ["Mensalistas R$ 60\n1. Caio\nAvulsos: R$ 15\n1. Ivo", ["monthly", "daily"]],
    ["1. Caio (mensalista)\n2. Ivo", ["monthly", null]],
    ["Avulsos: R$ 15\nMensalistas: R$ 60\n1. Caio", [null]],
    ["Mensalista: R$ 60\n1. Caio", [null]],
    ["Mensalistas: pagar até dia 10\n1. Caio", [null]],
  ])("tells a heading that says how people pay from a price or a rule in %j", (text, billings) => {
    expect(readList(text, {}).entries.map(({ billing }) => billing)).toEqual(billings);
  });

  it("takes a note for the host under Convidados", () => {
    const { entries } = readList("Convidados\n1. Zé (Caio)\n2. Ivo - Léo\n3. Téo (pago)", {});
    expect(entries.map(({ host }) => host)).toEqual(["caio", "leo", null]);
  });

  it("takes nobody for a guest by their surname", () => {
    const { entries } = readList("1. Zé Filho\n2. Carlos Primo Neto", {});
    expect(entries.map(({ guest }) => guest)).toEqual([false, false]);
  });

  it("refuses past 20,000 characters or 200 people", () => {
    expect(read("1. Caio".padEnd(20_000))).toBe("Caio");
    expect(parseAttendanceList("1. Caio".padEnd(20_001))).toEqual({
      entries: [],
      skipped: [],
      refused: "too_long",
    });
    expect(parseAttendanceList("- Zé\n".repeat(200)).entries).toHaveLength(200);
    expect(parseAttendanceList("- Zé\n".repeat(201)).refused).toBe("too_many");
  });

  const pieces = [
    ..."\n\n\n .-*~():,+/?1",
    "1. ",
    "\n2 - ",
    "Zé",
    "pago",
    "Goleiros",
    "Espera: ",
    "Fora",
    "❌",
    "🧤",
    "1️⃣",
    "\u0301",
    "\ud83d",
    "\0",
    "ﷺ",
  ];

  it("never throws, and gives only names that can be saved", () => {
    const piece = fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...pieces) },
      fc.string({ unit: "binary", maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 80, size: "max" }), (parts) => {
        for (const { name } of readList(parts.join(""), { bareNames: true }).entries) {
          expect(personName.safeParse(name).success).toBe(true);
        }
      }),
      { seed: 4, numRuns: 1500 },
    );
  });

  it("gets through the longest run of any piece", () => {
    for (const start of ["", "1. ", "Espera: "]) {
      for (const piece of pieces) {
        const text = start.padEnd(20_000, piece);
        expect(parseAttendanceList(text).entries.length).toBeLessThanOrEqual(200);
      }
    }
  });
});
