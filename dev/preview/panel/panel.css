#root > main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  background: #2f3238;
  color: #fff;
  font: 13px/20px 'JetBrainsMono-Regular';
}
main > iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 8px solid #111;
  border-radius: 28px;
}
main > aside {
  box-sizing: border-box;
  width: 440px;
  max-height: 100%;
  padding: 24px 0;
  overflow-y: auto;
}
aside h1 {
  margin: 0;
  font: 16px/28px 'PressStart2P-Regular';
}
aside h2 {
  margin: 16px 0 8px;
  color: #b9bec7;
  font: 12px/18px 'JetBrainsMono-Bold';
  text-transform: uppercase;
}
aside output {
  display: block;
  min-height: 20px;
  color: #b9bec7;
}
aside button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #494d55;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
aside button:hover {
  background: #5c616b;
}
