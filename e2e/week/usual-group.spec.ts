import { membershipIdOf } from "@pelada/core";
import { Person, when } from "@pelada/core/testing";
import { signIn } from "../people/steps";
import { button, field, radio, shown, tab, toggle } from "../support/controls";
import { expect, test } from "../support/fixtures";

// Everyone here is made up.
const MONTHLY = `Abel Bento Caio Davi Edu Fábio Guga Hugo Ivo Jonas Kleber Lauro Murilo Nuno Otávio
  Pedro Quincas Rui Saulo Tadeu Ugo`.split(/\s+/);
const NAMES = [
  "Mensalistas",
  "Beto Exemplo",
  ...MONTHLY,
  "",
  "Goleiros",
  "Paredes",
  "Muralha",
].join("\n");

const WEEKS = [
  ["10/05", "13/05", "15/05"],
  ["17/05", "20/05", "22/05"],
  ["24/05", "27/05", "29/05"],
];

/** From an empty server to a group of 22 monthly members and two keepers, who play on two days. */
async function setUp(page, stage) {
  // Signing in is a field, a button and another field.
  let taps = 3;
  const tap = (control) => (taps++, control.click());
  const fill = (name, text) => (taps++, field(page, name).fill(text));
  const raise = async (what, times) => {
    for (let done = 0; done < times; done++) await tap(button(page, `Aumentar ${what}`));
  };

  await tap(button(page, "Começar"));
  await signIn(page, stage, "(11) 91234-5678");
  await fill("Nome", "Beto Exemplo");
  await fill("Cidade", "sao pau");
  await tap(button(page, "São Paulo, SP"));
  await tap(button(page, "Continuar"));

  await tap(button(page, "Criar grupo"));
  await fill("Nome do grupo", "Quinta FC");
  await tap(radio(page, "Qui"));
  await tap(radio(page, "20:00"));
  await fill("Local", "Arena Lapa");
  await tap(radio(page, "Sempre"));
  await raise("Vagas de goleiro", 2);
  await tap(button(page, /^Abertura e prazo/));
  await tap(toggle(page, "Escolher quando a lista abre"));
  await tap(toggle(page, "Prazo para responder"));
  await tap(button(page, /^Formato/));
  await raise("Jogadores por time", 3);
  await tap(button(page, /^Valores/));
  await fill("Mensalidade", "60");
  await fill("Diária", "20");
  await tap(button(page, /^Regras/));
  await tap(toggle(page, "Goleiro joga de graça"));
  await tap(button(page, "Criar grupo"));

  await tap(tab(page, "Membros"));
  await tap(button(page, "Colar nomes"));
  await fill("Lista do WhatsApp", NAMES);
  await tap(button(page, "Conferir"));
  await tap(button(page, /^(Adicionar|Aplicar) \d+/));

  await tap(button(page, "Opções do grupo"));
  await tap(button(page, "Dias de jogo"));
  await tap(button(page, "Adicionar dia"));
  await tap(radio(page, "Sáb"));
  await tap(radio(page, "09:00"));
  await tap(button(page, "Adicionar e avisar"));
  await expect(shown(page, "Sábado, 09:00")).toBeVisible();
  return taps;
}

test("a usual group is set up in 45 taps, and a monthly member who plays never taps", async ({
  open,
  stage,
}) => {
  const { backend } = stage;
  const at = async (time) => {
    backend.clock.set(when(time));
    await backend.service.sweep();
  };
  await at("09/05 10:00");
  const owner = await open(null);
  expect(await setUp(owner, stage)).toBeLessThanOrEqual(45);

  const sql = (text) => stage.database.query(text);
  await expect.poll(async () => (await sql("select from series")).length).toBe(2);
  const [{ id: groupId, inviteCode }] = await sql("select * from groups");
  const home = `/g/${groupId}`;
  const [ugo, zeca] = [await Person.signUp(backend, "Ugo"), await Person.signUp(backend, "Zeca")];
  await zeca.do("joinGroup", { code: inviteCode });
  const regular = await open(ugo, `/j/${inviteCode}`);
  await button(regular, /Ugo/).click();
  const daily = await open(zeca, home);
  const dailyDebts = () =>
    sql(`select m.name from charges c join memberships m on m.id = c."membershipId"
      where c.kind = 'daily' and c.owed order by m.name`);

  async function checkEveryoneIn(day) {
    await owner.goto(home);
    await expect(shown(owner, day)).toBeVisible();
    await button(owner, "Check-in").click();
    await button(owner, "Marcar todos").click();
  }

  for (const [week, [monday, thursday, saturday]] of WEEKS.entries()) {
    await at(`${monday} 09:00`);
    for (const page of [owner, regular, daily]) await page.goto(home);
    await expect(shown(regular, "Você está confirmado")).toBeVisible();
    await expect(shown(regular, /avise até qua\., .* às 12:00/)).toBeVisible();
    await expect(radio(owner, "Confirmados 22")).toBeVisible();
    await button(daily, "Vou").click();
    await expect(shown(daily, "Você está confirmado")).toBeVisible();

    await radio(owner, /^Sem resposta/).click();
    for (const keeper of ["Paredes", "Muralha"]) {
      await button(owner, new RegExp(keeper)).click();
      await button(owner, "Vai").click();
    }
    await radio(owner, "Confirmados 25").click();
    await expect(shown(owner, "1 vaga livre")).toBeVisible();

    await at(`${thursday} 19:50`);
    await checkEveryoneIn(`Hoje, ${thursday}`);
    await expect(shown(owner, "25 presentes")).toBeVisible();
    await expect.poll(async () => (await dailyDebts()).length).toBe(2 * week + 1);

    await at(`${saturday} 08:00`);
    await daily.goto(home);
    await expect(shown(daily, `Hoje, ${saturday}`)).toBeVisible();
    await button(daily, "Vou").click();
    await expect(radio(daily, "Confirmados 1")).toBeVisible();
    await checkEveryoneIn(`Hoje, ${saturday}`);
    await expect.poll(async () => (await dailyDebts()).length).toBe(2 * week + 2);
  }

  expect(new Set((await dailyDebts()).map(({ name }) => name))).toEqual(new Set(["Zeca"]));
  const played = await sql(`select "answeredAt" from attendances
    where "checkedIn" and "membershipId" = '${membershipIdOf(groupId, ugo.userId)}'`);
  expect(played).toEqual(Array(3).fill({ answeredAt: null }));
});
