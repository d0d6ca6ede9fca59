export const pictures: Record<string, number>;
