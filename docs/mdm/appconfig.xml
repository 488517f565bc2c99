<?xml version="1.0" encoding="UTF-8"?>
<managedAppConfiguration>
  <version>1</version>
  <bundleId>app.roleactivation.ios</bundleId>
  <dict>
    <string keyName="ClientId">
      <constraint nullable="true" pattern="^[0-9A-Fa-f]{8}(-[0-9A-Fa-f]{4}){3}-[0-9A-Fa-f]{12}$"/>
    </string>
    <string keyName="TenantId">
      <constraint nullable="true"/>
    </string>
    <string keyName="Cloud">
      <defaultValue><value>Global</value></defaultValue>
      <constraint nullable="true">
        <values>
          <value>Global</value>
          <value>GCCHigh</value>
          <value>DoD</value>
        </values>
      </constraint>
    </string>
    <boolean keyName="UseRegisteredPermissions">
      <defaultValue><value>false</value></defaultValue>
      <constraint nullable="true"/>
    </boolean>
    <boolean keyName="LockLogin">
      <defaultValue><value>false</value></defaultValue>
      <constraint nullable="true"/>
    </boolean>
    <string keyName="LoginHint">
      <constraint nullable="true"/>
    </string>
    <boolean keyName="EnforceAppLock">
      <defaultValue><value>true</value></defaultValue>
      <constraint nullable="true"/>
    </boolean>
    <integer keyName="MaxInactivityMinutes">
      <defaultValue><value>5</value></defaultValue>
      <constraint nullable="true" min="1"/>
    </integer>
    <string keyName="AppTitle">
      <constraint nullable="true" max="40"/>
    </string>
    <string keyName="Tagline">
      <constraint nullable="true" max="120"/>
    </string>
    <string keyName="BrandColor">
      <constraint nullable="true" pattern="^#?([0-9A-Fa-f]{3}){1,2}$"/>
    </string>
    <string keyName="Classification">
      <defaultValue><value>None</value></defaultValue>
      <constraint nullable="true">
        <values>
          <value>None</value>
          <value>CUI</value>
          <value>SECRET</value>
          <value>TOP_SECRET</value>
          <value>TS_SCI</value>
        </values>
      </constraint>
    </string>
  </dict>
  <presentation defaultLocale="en-GB">
    <fieldGroup>
      <name><language value="en-GB">App registration</language></name>
      <field keyName="ClientId" type="input">
        <label><language value="en-GB">Client ID</language></label>
        <description>
          <language value="en-GB">The Application (client) ID of your app registration.</language>
        </description>
      </field>
      <field keyName="TenantId" type="input">
        <label><language value="en-GB">Tenant ID</language></label>
        <description>
          <language value="en-GB">The Directory (tenant) ID, or a verified domain.</language>
        </description>
      </field>
      <field keyName="Cloud" type="select">
        <label><language value="en-GB">Cloud</language></label>
        <description>
          <language value="en-GB">The Microsoft cloud that hosts the tenant.</language>
        </description>
        <options>
          <option value="Global" selected="true"><language value="en-GB">Global, including GCC</language></option>
          <option value="GCCHigh"><language value="en-GB">US Government (GCC High)</language></option>
          <option value="DoD"><language value="en-GB">US Government (DoD)</language></option>
        </options>
      </field>
      <field keyName="UseRegisteredPermissions" type="checkbox">
        <label><language value="en-GB">Use registered permissions</language></label>
        <description>
          <language value="en-GB">Requests only the Graph permissions that the app registration lists.</language>
        </description>
      </field>
    </fieldGroup>
    <fieldGroup>
      <name><language value="en-GB">Sign-in</language></name>
      <field keyName="LockLogin" type="checkbox">
        <label><language value="en-GB">Lock sign-in</language></label>
        <description>
          <language value="en-GB">Admits only the account in the login hint, and no other organisation.</language>
        </description>
      </field>
      <field keyName="LoginHint" type="input">
        <label><language value="en-GB">Login hint</language></label>
        <description>
          <language value="en-GB">The user principal name that prefills the sign-in page.</language>
        </description>
      </field>
    </fieldGroup>
    <fieldGroup>
      <name><language value="en-GB">App lock</language></name>
      <field keyName="EnforceAppLock" type="checkbox">
        <label><language value="en-GB">Enforce the app lock</language></label>
        <description>
          <language value="en-GB">Stops the user from turning the lock off.</language>
        </description>
      </field>
      <field keyName="MaxInactivityMinutes" type="input">
        <label><language value="en-GB">Maximum inactivity</language></label>
        <description>
          <language value="en-GB">The longest lock timeout that the user can choose, in minutes.</language>
        </description>
      </field>
    </fieldGroup>
    <fieldGroup>
      <name><language value="en-GB">Appearance</language></name>
      <field keyName="AppTitle" type="input">
        <label><language value="en-GB">App title</language></label>
        <description>
          <language value="en-GB">Shown on the Sign-in and Lock screens.</language>
        </description>
      </field>
      <field keyName="Tagline" type="input">
        <label><language value="en-GB">Tagline</language></label>
        <description>
          <language value="en-GB">Shown below the title on the Sign-in screen.</language>
        </description>
      </field>
      <field keyName="BrandColor" type="input">
        <label><language value="en-GB">Brand colour</language></label>
        <description>
          <language value="en-GB">A hexadecimal colour, such as #0F6CBD.</language>
        </description>
      </field>
      <field keyName="Classification" type="select">
        <label><language value="en-GB">Classification</language></label>
        <description>
          <language value="en-GB">The banner at the top and bottom of every screen.</language>
        </description>
        <options>
          <option value="None" selected="true"><language value="en-GB">None</language></option>
          <option value="CUI"><language value="en-GB">CUI</language></option>
          <option value="SECRET"><language value="en-GB">SECRET</language></option>
          <option value="TOP_SECRET"><language value="en-GB">TOP SECRET</language></option>
          <option value="TS_SCI"><language value="en-GB">TOP SECRET//SCI</language></option>
        </options>
      </field>
    </fieldGroup>
  </presentation>
</managedAppConfiguration>
