body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  margin: 0;
  padding: 20px;
  background: #d9dbe6;
  color: #121820;
  font:
    14px/1.4 system-ui,
    Roboto,
    sans-serif;
}
.phone {
  padding: 12px;
  border-radius: 44px;
  background: #121820;
  box-shadow: 0 12px 40px #0005;
}
.phone iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 64px, 844px);
  border: 0;
  border-radius: 32px;
  background: #fff;
}
.panel {
  box-sizing: border-box;
  width: 300px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
  padding: 16px;
  border-radius: 16px;
  background: #f8f9fb;
}
h1,
h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
h2 ~ h2 {
  margin-top: 20px;
}
fieldset {
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
  font-weight: 700;
}
legend,
p {
  color: #5b6066;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 38px;
}
input[type='number'],
select,
button {
  box-sizing: border-box;
  width: 130px;
  padding: 5px;
  font: inherit;
}
button {
  width: 100%;
  margin-top: 12px;
}
#ticket {
  width: 100%;
  box-shadow: 0 1px 6px #0003;
}
#shared-items {
  margin: 0;
  padding-left: 20px;
  overflow-wrap: anywhere;
}
