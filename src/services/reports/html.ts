/** Markup that is safe to place in a page. */
export class Html {
  constructor(readonly text: string) {}
}

export type Content =
  Html | string | number | null | false | readonly Content[];

const render = (content: Content): string => {
  if (content instanceof Html) return content.text;
  if (content === null || content === false) return "";
  if (typeof content === "object") return content.map(render).join("");
  return String(content).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
};

/** A template whose values are escaped, unless they were made by it. */
export const markup = (strings: TemplateStringsArray, ...values: Content[]) =>
  new Html(
    strings.reduce(
      (text, part, index) => text + render(values[index - 1] ?? null) + part,
    ),
  );

/** A table whose header row repeats on every printed page. */
export const tableOf = (headings: string[], rows: Content[][]) => markup`
  <table>
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td><bdi>${cell}</bdi></td>`)}</tr>`)}</tbody>
  </table>`;

/** Keeps a date or an amount on one line. */
export const unbroken = (text: string) =>
  markup`<span class="unbroken">${text}</span>`;
