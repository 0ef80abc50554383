import express, { Router } from "express";
import { createServer } from "node:http";
import { listenOnLoopback, LOOPBACK_ADDRESS, type StandIn } from "./stand-in";

function drawLandscape(skyColor: string, hillColor: string, groundColor: string): string {
  return `<rect width="800" height="400" fill="${skyColor}"/>
    <circle cx="660" cy="90" r="44" fill="#fff" opacity=".8"/>
    <path d="M90 110a26 26 0 0 1 30-34a36 36 0 0 1 68 4a16 16 0 0 1 4 30z" fill="#fff" opacity=".8"/>
    <path d="M0 270Q130 160 290 260T560 240T800 220V400H0z" fill="${hillColor}"/>
    <rect y="330" width="800" height="70" fill="${groundColor}"/>`;
}

function drawTree(x: number, color: string): string {
  return `<rect x="${x - 6}" y="270" width="12" height="62" fill="#7c5a3c"/>
    <circle cx="${x}" cy="245" r="44" fill="${color}"/>`;
}

function drawCoinStack(x: number, coinCount: number): string {
  const coins = Array.from(
    { length: coinCount },
    (_, index) => `<rect x="${x}" y="${306 - index * 26}" width="110" height="24" rx="9"/>`,
  );
  return `<g fill="#f5b83d" stroke="#c98a14" stroke-width="3">${coins.join("")}</g>`;
}

const SCENES = {
  savings: `${drawLandscape("#fdf0d5", "#f8dfa8", "#e9c77e")}
    ${drawCoinStack(210, 2)}${drawCoinStack(345, 4)}${drawCoinStack(480, 7)}
    <path d="M535 150V104" stroke="#2f855a" stroke-width="7"/>
    <path d="M535 118q-52 2-54-44q50-2 54 44zM535 106q2-50 54-48q0 50-54 48z" fill="#38a169"/>`,
  house: `${drawLandscape("#d9ecfb", "#b5dcc4", "#86c29f")}
    ${drawTree(190, "#3f9468")}${drawTree(620, "#57a97c")}
    <rect x="290" y="190" width="220" height="142" fill="#fffaf2"/>
    <path d="M258 196L400 88L542 196z" fill="#31517d"/>
    <rect x="322" y="240" width="54" height="92" rx="4" fill="#c8703f"/>
    <path d="M410 236h32v26h-32zm38 0h32v26h-32zm-38 32h32v26h-32zm38 0h32v26h-32z" fill="#8fbfe6"/>`,
  card: `${drawLandscape("#fde3e0", "#f9c9c4", "#eeaaa4")}
    ${drawTree(140, "#f08f9b")}${drawTree(680, "#f5a3ad")}
    <g transform="rotate(-8 400 200)">
      <rect x="250" y="100" width="300" height="190" rx="18" fill="#23406e"/>
      <rect x="282" y="160" width="54" height="42" rx="7" fill="#f5c869"/>
      <path d="M282 244h236" stroke="#fff" stroke-width="10" stroke-dasharray="47 16" opacity=".8"/>
      <path d="M478 140q10 14 0 28m16-38q18 24 0 48" fill="none" stroke="#fff" stroke-width="6"/>
    </g>`,
  car: `${drawLandscape("#dff3f1", "#a9d8d0", "#66788a")}${drawTree(140, "#3f9468")}
    <path d="M300 240l40-72h130l56 72z" fill="#e8f6fd" stroke="#e0603e" stroke-width="16" stroke-linejoin="round"/>
    <path d="M402 168v72" stroke="#e0603e" stroke-width="12"/>
    <rect x="240" y="234" width="350" height="76" rx="28" fill="#e0603e"/>
    <g fill="#dfe3e8" stroke="#27303c" stroke-width="18">
      <circle cx="320" cy="310" r="24"/><circle cx="510" cy="310" r="24"/>
    </g>`,
};
export type OfferImageName = keyof typeof SCENES;

/** Stands in for the host of the offers' images. Serves each scene at `/<name>.svg`. */
export async function startOfferImageStandIn(): Promise<StandIn & { origin: string }> {
  const app = express();
  for (const [name, shapes] of Object.entries(SCENES)) {
    app.get(`/${name}.svg`, (_request, response) => {
      const attributes = 'xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 400"';
      response.type("svg").send(`<svg ${attributes}>${shapes}</svg>`);
    });
  }
  const server = await listenOnLoopback(createServer(app));
  return {
    controls: Router(),
    origin: `http://${LOOPBACK_ADDRESS}:${server.port}`,
    stop: () => server.stop(),
  };
}
