import escapeHtml from "escape-html";
import type { InvitePreview } from "@pelada/core";

const WEEKDAYS = [
  ["Todo", "Domingo"],
  ["Toda", "Segunda-feira"],
  ["Toda", "Terça-feira"],
  ["Toda", "Quarta-feira"],
  ["Toda", "Quinta-feira"],
  ["Toda", "Sexta-feira"],
  ["Todo", "Sábado"],
] as const;

function dayText({ weekday, startTime, everyWeeks }: InvitePreview["days"][number]): string {
  const [every, name] = WEEKDAYS[weekday] ?? WEEKDAYS[0];
  const day = everyWeeks === 1 ? `${every} ${name.toLowerCase()}` : `${name}, a cada duas semanas`;
  return `${day}, às ${startTime}`;
}

const GAME_TYPES: Record<InvitePreview["gameType"], string> = {
  five: "Society",
  futsal: "Futsal",
  field: "Campo",
  court: "Quadra",
};

const SCREEN_STYLE =
  "position:fixed;inset:0;z-index:1;display:flex;flex-direction:column;justify-content:center;" +
  "gap:12px;padding:24px;text-align:center;overflow-wrap:anywhere;" +
  "background:#1A2A44;color:#FFF;font:18px system-ui,sans-serif";

/**
 * The app's page, with a card for WhatsApp in its head, and the group in its body for the seconds
 * that the app takes to arrive. React replaces what is inside #root when it starts.
 */
export function invitePage(indexPage: string, group: InvitePreview, link: URL): string {
  const days = group.days.map(dayText);
  const gameType = GAME_TYPES[group.gameType];
  const card = Object.entries({
    type: "website",
    site_name: "Pelada",
    locale: "pt_BR",
    title: group.name,
    description: `${gameType} · ${days.join(" · ")}. Toque para entrar e confirmar presença.`,
    url: link.href,
    image: new URL("/og.png", link).href,
  }).map(([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`);

  const head = `<title>${escapeHtml(group.name)} · Pelada</title>${card.join("")}<meta name="robots" content="noindex">`;
  const body = `<main lang="pt-BR" style="${SCREEN_STYLE}">
<div style="color:#93C5FD">Chamaram você para a pelada</div>
<h1 style="margin:0;font-size:32px">${escapeHtml(group.name)}</h1>
<div>${days.map(escapeHtml).join("<br>")}<br>${gameType}</div>
<div role="status" style="margin-top:24px;color:#D1D5DB;font-size:15px">Abrindo o Pelada…</div>
</main>`;

  // Replacements are functions, since in a string a name such as "R$' 10" would be a pattern.
  return indexPage
    .replace(/<meta\s+property="og:[^>]*>/g, "")
    .replace(/<title>[^<]*<\/title>/, () => head)
    .replace(/<div id="root"[^>]*>/, (root) => root + body);
}
