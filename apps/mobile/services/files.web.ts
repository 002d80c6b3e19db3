import { handOver } from "./hand-over.web";

export const shareCsv = (name: string, text: string) =>
  handOver(new File([text], name, { type: "text/csv" }), "download");
