const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', "#39": "'" };

const decoded = (html: string) =>
  html.replace(/&(amp|lt|gt|quot|#39);/g, (_, name: string) => ENTITIES[name] ?? "");

/** What a person reads of some markup, with the markup's own line breaks taken out. */
const textOf = (html: string) =>
  decoded(html.replace(/<style>.*?<\/style>|<[^>]*>/gs, " "))
    .replace(/\s+/g, " ")
    .trim();

const attribute = (tag: string, name: string) =>
  decoded(new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? "");

/** A browser with no scripts, for light pages: it keeps cookies, follows redirects and sends forms. */
export class Browser {
  readonly cookies = new Map<string, string>();
  path = "";
  status = 0;
  html = "";

  constructor(
    private readonly origin: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  get text(): string {
    return textOf(this.html);
  }

  async open(path = this.path, form?: Record<string, string>, headers = {}): Promise<this> {
    const cookie = [...this.cookies].map((pair) => pair.join("=")).join("; ");
    const response = await fetch(this.origin + path, {
      method: form ? "POST" : "GET",
      body: form && new URLSearchParams(form),
      headers: { cookie, ...this.headers, ...headers },
      redirect: "manual",
    });
    for (const line of response.headers.getSetCookie()) {
      const [name = "", value = ""] = line.split(/[=;]/);
      this.cookies.set(name, value);
    }
    const [html, next] = [await response.text(), response.headers.get("location")];
    Object.assign(this, { path, html, status: response.status });
    return next ? this.open(next) : this;
  }

  /** What pressing the button with this text would send. */
  formOf(button: string): Record<string, string> {
    for (const [form] of this.html.matchAll(/<form.*?<\/form>/gs)) {
      const pressed = form.match(/<button.*?<\/button>/gs)?.find((tag) => textOf(tag) === button);
      if (!pressed) continue;
      const inputs = form.match(/<input[^>]*>/g) ?? [];
      const sent = [
        ...inputs.filter((tag) => !/radio|checkbox/.test(attribute(tag, "type"))),
        pressed,
      ];
      const fields = sent.map((tag) => [attribute(tag, "name"), attribute(tag, "value")] as const);
      return Object.fromEntries(fields.filter(([name]) => name));
    }
    throw new Error(`No button "${button}" in: ${this.text}`);
  }

  press(button: string, typed: Record<string, string> = {}): Promise<this> {
    return this.open(this.path, { ...this.formOf(button), ...typed });
  }

  follow(link: string): Promise<this> {
    const tag = this.html.match(/<a .*?<\/a\s*>/gs)?.find((each) => textOf(each) === link);
    if (!tag) throw new Error(`No link "${link}" in: ${this.text}`);
    const { pathname, search } = new URL(attribute(tag, "href"), this.origin + this.path);
    return this.open(pathname + search);
  }
}
