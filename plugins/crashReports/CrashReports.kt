package itinerary

import android.content.Context
import android.content.pm.PackageManager
import com.bugsnag.android.Bugsnag
import com.bugsnag.android.Configuration
import com.bugsnag.android.EndpointConfiguration
import com.bugsnag.android.ErrorType
import io.sentry.SentryOptions
import io.sentry.react.RNSentrySDK

/**
 * Starts each reporter whose key is in the manifest. An exception's message can quote a person's
 * data, so a native crash is sent with its type and stack but no message.
 */
object CrashReports {
  private const val WITHHELD = "Message withheld"

  fun start(context: Context) {
    val manifest = context.packageManager.getApplicationInfo(context.packageName, PackageManager.GET_META_DATA)
    fun setting(name: String): String? = manifest.metaData?.getString("CrashReports.$name")

    val dsn = setting("sentryDsn")
    dsn?.let { startSentry(context, it) }
    setting("bugsnagApiKey")?.let { startBugsnag(context, it, setting("bugsnagEndpoint"), ownsCrashes = dsn == null) }
  }

  private fun startSentry(context: Context, dsn: String) {
    RNSentrySDK.init(context) { options ->
      options.dsn = dsn
      options.maxBreadcrumbs = 0
      options.enableAllAutoBreadcrumbs(false)
      options.isEnableAutoSessionTracking = false
      options.beforeSend = SentryOptions.BeforeSendCallback { event, _ ->
        event.user = null
        event.message = null
        event.exceptions?.forEach { it.value = WITHHELD }
        event
      }
    }
  }

  private fun startBugsnag(context: Context, apiKey: String, endpoint: String?, ownsCrashes: Boolean) {
    val config = Configuration(apiKey)
    endpoint?.let { config.endpoints = EndpointConfiguration(it, it) }
    config.autoDetectErrors = ownsCrashes
    config.autoTrackSessions = false
    config.enabledBreadcrumbTypes = emptySet()
    config.maxBreadcrumbs = 0
    config.generateAnonymousId = false
    config.telemetry = emptySet()
    config.addOnSend { event ->
      event.errors.filter { it.type != ErrorType.REACTNATIVEJS }.forEach { it.errorMessage = WITHHELD }
      event.context = null
      event.setUser("[REDACTED]", null, null)
      true
    }
    Bugsnag.start(context, config)
  }
}
