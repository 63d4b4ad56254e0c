import type { components, paths } from "./schema";

export type Schemas = components["schemas"];
export type Account = Schemas["AccountResponse"];
export type User = Schemas["UserResponse"];
export type OtpProof = Schemas["OtpProof"];

export type GetPath = {
  [Path in keyof paths]: paths[Path] extends { get: object } ? Path : never;
}[keyof paths];

export type GetParameters<Path extends GetPath> = paths[Path] extends {
  get: { parameters: infer Parameters };
}
  ? Parameters
  : never;

export type GetResponse<Path extends GetPath> = paths[Path] extends {
  get: { responses: { 200: { content: { "application/json": infer Body } } } };
}
  ? Body
  : never;
