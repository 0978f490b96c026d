import i18next, { t } from 'i18next';
import { markup, type Html } from './html';

/** Black on white, since most homes print without colour. */
const STYLE = `
  @page { size: A4; margin: 16mm }
  body { margin: 0; color: #000; background: #fff; font: 12pt/1.5 Inter, "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", sans-serif }
  :lang(en) body { font-family: Inter, Arial, sans-serif }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm; border-bottom: 2pt solid }
  h1 { margin: 0 0 2mm; font-size: 19pt }
  h2 { margin: 6mm 0 2mm; font-size: 14pt; break-after: avoid }
  p { margin: 1.5mm 0; white-space: pre-line }
  small { color: #444; font-size: 10pt }
  .fraction { display: inline-grid; margin: 0 2pt; font-size: 0.9em; line-height: 1.2; text-align: center; vertical-align: middle }
  .fraction > :first-child { padding: 0 2pt; border-bottom: 1pt solid }`;

interface Printed {
  title: string;
  style: string;
  body: Html;
}

export const printedDocument = ({ title, style, body }: Printed): string =>
  markup`<!doctype html>
    <html lang="${i18next.language === 'zh' ? 'zh-CN' : 'en'}">
      <head><meta charset="utf-8"><title>${title}</title><style>${{ markup: STYLE + style }}</style></head>
      <body><header><h1>${title}</h1><small>${t('common.appName')}</small></header>${body}</body>
    </html>`.markup;
