<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Joulebook controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/controls/controls.css" />
    <link rel="stylesheet" href="/controls/extensions.css" />
    <script type="module" src="/controls/main.js"></script>
  </head>
  <body>
    <header>
      <h1>Joulebook controls</h1>
      <p id="error" role="alert"></p>
      <a href="/">Open the app alone</a>
    </header>
    <main aria-label="Controls">
      <iframe title="Joulebook"></iframe>
      <div class="column">
        <section id="car">
          <h2>Car</h2>
          <label
            >Car to control
            <select id="carId"></select
          ></label>
          <fieldset id="carFields">
            <div
              id="carStates"
              class="buttons"
              role="group"
              aria-label="Car state"
            ></div>
            <div class="fields" data-command="setStatus">
              <label
                >Battery, %
                <input
                  name="batteryLevel"
                  type="number"
                  min="0"
                  max="100"
                  required
              /></label>
              <label
                >Charge limit, %
                <input
                  name="chargeLimit"
                  type="number"
                  min="50"
                  max="100"
                  required
              /></label>
              <label>Locked <input name="locked" type="checkbox" /></label>
              <label>Sentry <input name="sentry" type="checkbox" /></label>
              <label
                >Climate on <input name="climateOn" type="checkbox"
              /></label>
              <label
                >Trunk open <input name="trunkOpen" type="checkbox"
              /></label>
            </div>
            <div class="fields">
              <label
                >Next charge
                <select id="chargeType">
                  <option>AC</option>
                  <option>DC</option>
                </select></label
              >
              <label data-command="setUnreadableRows"
                >Unreadable rows
                <input name="hasUnreadableRows" type="checkbox"
              /></label>
            </div>
          </fieldset>
        </section>
        <section>
          <h2>Stand-in logger</h2>
          <details>
            <summary>Address and test login</summary>
            <dl id="login"></dl>
          </details>
          <div class="fields" data-command="setSettings">
            <label
              >Auth
              <select name="auth"></select
            ></label>
            <label
              >Fault
              <select name="fault"></select
            ></label>
            <label
              >Version
              <select name="version"></select
            ></label>
            <label
              >Length
              <select name="lengthUnit"></select
            ></label>
            <label
              >Temperature
              <select name="temperatureUnit"></select
            ></label>
            <label
              >Pressure
              <select name="pressureUnit"></select
            ></label>
            <label
              >Latency, ms
              <input name="latencyMs" type="number" min="0" required
            /></label>
            <label>Cost write <input name="costWrite" type="checkbox" /></label>
          </div>
          <div class="fields" data-command="setSize">
            <label
              >Cars <input name="carCount" type="number" min="0" required
            /></label>
            <label
              >Drives <input name="driveCount" type="number" min="0" required
            /></label>
          </div>
          <p class="note">
            A new number of cars or drives replaces the history. After that, or
            after changing unreadable rows, clear the app’s cache.
          </p>
        </section>
      </div>
      <div class="column">
        <section id="extensions">
          <h2>Extensions</h2>
          <p id="noGlance" class="empty">
            No glance yet. Add a server in the app.
          </p>
          <div id="glance" class="surfaces" hidden>
            <button class="surface widget" aria-label="Widget">
              <span class="ring"><b data-text="battery"></b></span>
              <span class="lines"
                ><b data-text="carName"></b><strong data-text="range"></strong
                ><span class="chip" data-text="charging"></span
                ><small data-text="age"></small
              ></span>
            </button>
            <button class="surface watch" aria-label="Watch">
              <span class="lines"
                ><strong data-text="battery"></strong
                ><span data-text="charging"></span><span data-text="lock"></span
                ><span data-text="location"></span
                ><small data-text="age"></small
              ></span>
            </button>
            <button class="surface voice" aria-label="Voice answer">
              <span class="lines"
                ><small>“Battery level”</small><span data-text="spoken"></span
              ></span>
            </button>
          </div>
          <p id="noActivity" class="empty">No live activity</p>
          <div id="activity" class="surfaces" hidden>
            <button class="surface activity" aria-label="Live activity">
              <span class="lines"
                ><b data-text="carName"></b><strong data-text="battery"></strong
              ></span>
              <span class="lines trailing"
                ><b data-text="countdown"></b><small data-text="age"></small
              ></span>
              <span class="bar"></span>
            </button>
            <button id="dismissActivity">Dismiss the activity</button>
          </div>
        </section>
        <section>
          <h2>Device</h2>
          <div id="switches" class="fields">
            <label
              >Airplane mode <input name="isAirplaneMode" type="checkbox"
            /></label>
            <label>Disk full <input name="isDiskFull" type="checkbox" /></label>
            <label
              >Keychain locked <input name="isKeychainLocked" type="checkbox"
            /></label>
            <label
              >Activities allowed
              <input name="isActivityAllowed" type="checkbox"
            /></label>
            <label
              >Has a passcode <input name="hasPasscode" type="checkbox"
            /></label>
            <label
              >Has biometrics <input name="hasBiometrics" type="checkbox"
            /></label>
            <label
              >Cancel unlock prompts
              <input name="isUnlockCancelled" type="checkbox"
            /></label>
          </div>
          <div class="buttons">
            <button data-minutes-away="1">Leave for 1 min</button>
            <button data-minutes-away="6">Leave for 6 min</button>
            <button id="relaunch">Relaunch</button>
          </div>
          <p class="note">
            Unlock prompts since launch: <span id="prompts"></span>
          </p>
        </section>
      </div>
    </main>
  </body>
</html>
