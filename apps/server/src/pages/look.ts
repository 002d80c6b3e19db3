/** The colours are those of the app's palette, which LOOK.md names. */
export const STYLES = `
*{box-sizing:border-box}
html{-webkit-text-size-adjust:100%;scroll-padding-bottom:96px}
body{margin:0;background:#F3F4F6;color:#1E232C;font:16px/1.4 system-ui,sans-serif;overflow-wrap:anywhere}
header{background:#060B28;color:#FFF}
header>div,main{max-width:480px;margin:auto;padding:16px}
main,form,.stack{display:flex;flex-direction:column;gap:12px}
h1,h2,p,ol,ul,fieldset,legend{margin:0;padding:0;border:0;min-width:0}
h1{font-size:24px;line-height:1.2}
h2,legend{font-size:17px;font-weight:700}
a{color:#2563EB}
header p{color:#CBD5E1;margin-top:4px}
.band{display:flex;justify-content:space-between;gap:12px;margin-bottom:8px;color:#93C5FD;font-weight:700}
.band b{color:#FF4D4D;flex:none}
.card{display:flex;flex-direction:column;gap:10px;background:#FFF;border:1px solid #D1D5DB;border-radius:16px;padding:14px}
.card.tight{gap:4px;padding:4px 14px}
.tight>.note,.tight .stack{margin:10px 0}
.card.main{border:1.5px solid #3B82F6}
.muted{color:#5B6270;font-size:14px;font-weight:400}
.note{border-radius:12px;padding:12px;font-weight:600;background:#E8F0FE;color:#114F99}
.note.good{background:#E3FFE2;color:#0E7A12}
.note.warn{background:#FEF3C7;color:#92400E}
.note.bad{background:#FDECEC;color:#C21010}
button,.button{display:flex;align-items:center;justify-content:center;min-height:48px;padding:8px 16px;border:1.5px solid;border-radius:12px;background:#2563EB;border-color:#2563EB;color:#FFF;font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer;touch-action:manipulation}
button:active,.button:active,.chips span:active{opacity:.7}
button.going{background:#0E7A12;border-color:#0E7A12}
button.outline,.button.outline{background:#FFF;color:#2563EB}
button.danger{background:#FFF;border-color:#C21010;color:#C21010}
button.text,.button.text{background:none;border-color:transparent;color:#2563EB}
button[aria-pressed=true]:before{content:"✓" / "";margin-right:8px}
button.going[aria-pressed=false]{background:#FFF;color:#0E7A12}
button.danger[aria-pressed=true]{background:#C21010;color:#FFF}
button.slim{min-height:44px;margin:-12px 0 -8px}
.pair{display:flex;gap:8px}
.pair>*{flex:1;min-width:0}
.pair.held{position:sticky;bottom:0;margin:-8px -4px;padding:8px 4px;background:#FFF}
label.field{display:flex;flex-direction:column;gap:4px;font-weight:600}
.field input{width:100%;min-height:48px;padding:8px 12px;border:1px solid #8391A7;border-radius:12px;font:inherit;font-weight:400}
.field [role=alert]{color:#C21010;font-size:14px}
.chips{display:flex;flex-wrap:wrap;gap:8px;margin-top:8px}
.chips label{position:relative}
.chips input{position:absolute;inset:0;width:100%;height:100%;margin:0;opacity:0}
.chips span{display:flex;align-items:center;min-height:44px;padding:4px 19px;border:1.5px solid #0E7A12;border-radius:22px;color:#0E7A12;font-weight:600}
.chips :checked+span{background:#0E7A12;color:#FFF}
.chips :checked+span:before{content:"✓";position:absolute;left:6px;font-size:13px;pointer-events:none}
:focus-visible,.chips :focus-visible+span{outline:3px solid #3B82F6;outline-offset:2px}
ol{padding-left:32px}
ol li{padding:4px 0}
li::marker{color:#5B6270}
.row{display:flex;justify-content:space-between;gap:12px}
.row>:last-child{flex:none;max-width:75%;text-align:right}
.row.middle{align-items:center;margin:4px -14px 4px 0}
.row.leads{align-items:center;min-height:48px;color:inherit;text-decoration:none}
.row.leads>span{color:#2563EB;font-weight:700}
.row.leads>span:after{content:" ›" / ""}
.row.total{border-top:1px solid #D1D5DB;padding-top:10px;font-size:20px;font-weight:700}
.code{padding:10px;border:1px dashed #8391A7;border-radius:12px;font:13px monospace;word-break:break-all;-webkit-user-select:all;user-select:all}
.qr svg{display:block;width:200px;margin:auto}
`.replaceAll("\n", "");
