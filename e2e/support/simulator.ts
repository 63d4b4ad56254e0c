import { API_URL } from "./environment";

/** Submits a form of the simulator page, and returns the message that it answers with. */
export async function submitSimulatorForm(
  path: string,
  fields: Record<string, string>,
): Promise<string> {
  const response = await fetch(`${API_URL}/dev/simulator/${path}`, {
    method: "POST",
    body: new URLSearchParams(fields),
    redirect: "manual",
  });
  const { searchParams } = new URL(response.headers.get("Location") ?? "", API_URL);
  return searchParams.get("message") ?? searchParams.get("error") ?? "";
}
