import { colors, getTint, printColors } from '@/constants/colors';

/** The only CSS of a page. The Content-Security-Policy admits it by its hash. */
export const STYLESHEET = `
:root {
  color-scheme: dark;
  --background: ${colors.background}; --card: ${colors.card}; --raised: ${colors.raised};
  --divider: ${colors.divider}; --text: ${colors.textPrimary}; --flat: ${colors.textSecondary};
  --up: ${colors.gain}; --down: ${colors.loss}; --ai: ${colors.aiText};
  --action: ${colors.actionText}; --warning: ${colors.warning};
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 14px/1.45 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
main, .masthead { max-width: 1040px; margin: 0 auto; padding: 16px; }
main { padding-bottom: 48px; }
h1 { font-size: 28px; line-height: 1.2; letter-spacing: -0.5px; }
h2 { font-size: 18px; font-weight: 600; }
h3 { font-size: 14px; font-weight: 600; }
a { color: var(--action); }
ul { padding-left: 18px; }
b { font-weight: 600; font-variant-numeric: tabular-nums; }
small { display: block; font-size: 12px; color: var(--flat); }
:focus-visible { outline: 2px solid var(--action); outline-offset: -2px; }

.masthead { display: flex; align-items: center; gap: 10px; font-size: 18px; font-weight: 700; }
.masthead .button { margin-left: auto; }
.button {
  display: inline-block; padding: 12px 20px; border-radius: 22px; text-decoration: none;
  font-size: 14px; font-weight: 600; background: ${colors.actionFill}; color: ${colors.onActionFill};
}
.disclaimer { position: sticky; top: 0; z-index: 1; background: var(--background); }
.disclaimer p { padding: 8px; font-size: 12px; text-align: center; }
.disclaimer p, .notice { background: ${getTint('warning')}; color: var(--warning); }
.notice { padding: 12px 16px; border-radius: 12px; }
.risk { color: var(--text); }

.up { color: var(--up); } .down { color: var(--down); } .flat { color: var(--flat); }
.ai { color: var(--ai); } .action { color: var(--action); } .warning { color: var(--warning); }
.stack, section { display: grid; gap: 12px; align-content: start; min-width: 0; }
.columns, .column { display: grid; gap: 28px; align-content: start; min-width: 0; }
.card { padding: 16px; border-radius: 20px; background: var(--card); }
.pair { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
.pair > :last-child:not(:only-child) { flex: none; }
.hero { font-size: 52px; font-weight: 800; line-height: 1; letter-spacing: -1px; }
.lead { font-size: 16px; color: var(--flat); }
.tiles { display: grid; gap: 8px; grid-template-columns: repeat(auto-fill, minmax(104px, 1fr)); }
.tiles div { display: grid; align-content: space-between; padding: 12px; border-radius: 12px; background: var(--card); }
.tiles b { font-size: 16px; }
.badge { padding: 2px 8px; border-radius: 8px; font-size: 12px; font-weight: 600; background: ${getTint('ai')}; }
.badge.warning { background: ${getTint('warning')}; }

.bar { display: block; width: 100%; fill: currentColor; }
.bar line { stroke: ${colors.inputBorder}; }
.chart { display: grid; grid-template-columns: fit-content(40%) 1fr auto; gap: 0 12px; align-items: center; }
.chart > :nth-child(3n) { text-align: right; }
.more summary { padding-top: 12px; min-height: 44px; color: var(--action); font-weight: 600; }
summary { cursor: pointer; }

.holdings { padding: 0; }
.holdings details + details { border-top: 1px solid var(--divider); }
.holdings summary { display: flex; align-items: center; gap: 12px; padding: 12px 16px; list-style: none; }
.holdings summary::-webkit-details-marker { display: none; }
.holdings summary::after {
  content: ''; flex: none; width: 8px; height: 8px; rotate: 45deg;
  border: solid var(--flat); border-width: 0 2px 2px 0;
}
.holdings [open] summary::after { rotate: 225deg; }
.holdings summary b { font-size: 16px; }
.identity { flex: 1; min-width: 0; }
.figures { flex: none; display: grid; justify-items: end; gap: 2px; }
.reasoning { padding: 0 16px 16px; }
.panel { padding: 10px 12px; border-radius: 12px; background: var(--raised); font-size: 12px; }
.panel.pair { flex-wrap: wrap; }

.message { max-width: 420px; margin: 18vh auto 0; justify-items: center; text-align: center; }
.prose { max-width: 680px; margin: 0 auto; font-size: 16px; gap: 28px; }
.prose li + li { margin-top: 8px; }

@media screen and (min-width: 860px) {
  .columns { grid-template-columns: 1fr 1fr; gap: 28px 40px; grid-template-rows: auto 1fr; }
  .columns > :nth-child(2) { grid-area: 1 / 2 / span 2; }
}
@page { margin: 14mm; }
@media print {
  :root {
    color-scheme: light; print-color-adjust: exact; -webkit-print-color-adjust: exact;
    --background: ${printColors.background}; --card: ${printColors.card}; --raised: ${printColors.raised};
    --divider: ${printColors.raised}; --text: ${printColors.textPrimary}; --flat: ${printColors.textSecondary};
    --up: ${printColors.gain}; --down: ${printColors.loss}; --ai: ${printColors.aiText};
    --action: ${printColors.actionText}; --warning: ${printColors.warning};
  }
  .disclaimer { position: static; }
  .columns, .column, section { display: block; }
  section { margin-bottom: 20px; }
  section > * + * { margin-top: 8px; }
  .button, .holdings summary::after { display: none; }
  details::details-content { content-visibility: visible; }
  .holdings details, .notice, .tiles, .unbroken { break-inside: avoid; }
  h2 { break-after: avoid; }
}
`;
