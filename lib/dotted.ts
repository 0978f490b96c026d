/** Joins the parts of a caption, leaving out those that are missing. */
export const dotted = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
