import { isValidElement, type ReactNode } from "react";

export const SVG = "http://www.w3.org/2000/svg";

const attributeOf = (prop: string) =>
  prop === "viewBox" ? prop : prop.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

function add(parent: ParentNode, drawing: ReactNode): void {
  if (Array.isArray(drawing)) for (const part of drawing) add(parent, part);
  else if (typeof drawing === "string") parent.append(drawing);
  else if (isValidElement<{ children?: ReactNode }>(drawing)) {
    const { children, ...props } = drawing.props;
    if (typeof drawing.type !== "string") return add(parent, children);
    const element = document.createElementNS(SVG, drawing.type);
    for (const [prop, value] of Object.entries(props))
      element.setAttribute(attributeOf(prop), `${value}`);
    add(element, children);
    parent.append(element);
  }
}

/** The nodes of a drawing that is made of SVG tags and fragments alone. */
export function svgNodes(drawing: ReactNode): DocumentFragment {
  const nodes = document.createDocumentFragment();
  add(nodes, drawing);
  return nodes;
}
