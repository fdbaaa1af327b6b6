export const API_PORT = 8000;
export const FAKES_PORT = 8025;
