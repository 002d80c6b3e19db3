import type { TestProject } from "vitest/node";
import { embeddedTemplate } from "./template";

export async function setup(project: TestProject) {
  const { template, remove } = await embeddedTemplate();
  project.provide("template", template);
  return remove;
}
