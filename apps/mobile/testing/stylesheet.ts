// Stands in for global.css: tests go by roles and text, not by style.
export {};
