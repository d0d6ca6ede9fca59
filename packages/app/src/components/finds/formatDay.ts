import dayjs from "dayjs";

/** "6 Jan 2027", from a calendar day, or from an instant in the user's own time. */
export const formatDay = (iso: string): string => dayjs(iso).format("D MMM YYYY");
