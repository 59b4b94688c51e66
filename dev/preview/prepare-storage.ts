import type { Services } from "@/services/services";

export async function prepareStorage(services: Services, parameters: URLSearchParams): Promise<void> {}
