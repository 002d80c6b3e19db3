import type { TestProject } from "vitest/node";
import { postgresTemplate } from "./template";

export async function setup(project: TestProject) {
  const { template, remove } = await postgresTemplate();
  project.provide("template", template);
  return remove;
}
