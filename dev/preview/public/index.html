<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aplomb preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="preview.css" />
    <script type="module" src="controlPanel.mjs"></script>
  </head>
  <body>
    <div class="phone"><iframe title="Aplomb" src="app.html"></iframe></div>
    <form id="controls" class="panel">
      <h1>Dev controls</h1>
      <fieldset>
        <legend>Network</legend>
        <label
          >Airplane mode <input type="checkbox" name="isAirplaneMode"
        /></label>
        <label
          >Latency (ms)
          <input type="number" name="latencyMs" min="0" step="250"
        /></label>
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <label
          >Camera
          <select name="cameraPermission" class="permission"></select
        ></label>
        <label
          >Location
          <select name="locationPermission" class="permission"></select
        ></label>
        <label
          >Bluetooth
          <select name="bluetoothPermission" class="permission"></select
        ></label>
      </fieldset>
      <fieldset>
        <legend>Position</legend>
        <label>Has a fix <input type="checkbox" name="hasPositionFix" /></label>
        <label>Latitude <input type="number" name="lat" step="0.001" /></label>
        <label>Longitude <input type="number" name="lon" step="0.001" /></label>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label
          >Printer
          <select name="printerFailure">
            <option value="">On</option>
            <option value="printer_unreachable">Off</option>
            <option value="bluetooth_off">Bluetooth off</option>
            <option value="write_failed">Drops the link</option>
          </select></label
        >
        <label
          >Clock offset (min)
          <input type="number" name="clockOffsetMinutes" step="60"
        /></label>
        <label>Disk full <input type="checkbox" name="isDiskFull" /></label>
        <button type="button" id="restart">Restart the app</button>
      </fieldset>
    </form>
    <div class="panel">
      <h2>Sent to other apps</h2>
      <p id="nothing-shared">Nothing has been shared.</p>
      <ol id="shared-items" reversed></ol>
      <h2>Last ticket</h2>
      <p id="no-ticket">Nothing has been printed.</p>
      <img id="ticket" alt="The last printed ticket" hidden />
    </div>
  </body>
</html>
